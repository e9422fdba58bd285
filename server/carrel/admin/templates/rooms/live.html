{% extends "rooms/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/rooms.html" as rooms %}
{% set current_tab = "show_room" %}
{% block content %}
{% set room_path = build_view_path(request, "show_room", room_id=room.id) %}
{% set seat_query = "?seat=%d" | format(selected_seat.id) if selected_seat else "" %}
{% if room.beacons_failed_at %}
{{ ui.notice("warning", "Beacons marked as failed " ~ room.beacons_failed_at | instant, "Nobody in this room loses a seat for seeming to have left.", "broadcast-off") }}
{% endif %}
<div id="live" class="columns columns-aside">
  <section class="panel stack" aria-label="Seats" {{ ui.poll("seats", room_path ~ seat_query, "3s") }}>
    <div class="section-title m-0"><h2 class="panel-title m-0">{{ rooms.opening_text(opening) }}</h2><span class="live">Live · {{ get_local_now() | time }}</span></div>
    {% if seats %}
    {{ rooms.legend(seats) }}
    <div hx-select:inherited="#live" hx-target:inherited="#live" hx-swap:inherited="outerHTML" hx-push-url:inherited="true">
      {% call(seat, style) rooms.seat_grid(layout) %}
      {% set label = "Seat " ~ seat.label ~ ", " ~ rooms.state_labels[seat.state] | lower ~ (", " ~ holders[seat.id][1].name if seat.id in holders else "") %}
      <a id="seat-{{ seat.id }}" class="seat seat-{{ seat.state }}" style="{{ style }}" href="{{ room_path }}?seat={{ seat.id }}" hx-get="{{ room_path }}?seat={{ seat.id }}" aria-label="{{ label }}" title="{{ label }}" {% if seat is sameas selected_seat %}aria-current="true"{% endif %}>{{ rooms.seat_face(seat) }}</a>
      {% endcall %}
    </div>
    {% else %}
    {% call ui.empty("armchair", "No seats yet", "Members can book here once the room has seats.") %}
    <a class="btn btn-primary" href="{{ build_view_path(request, 'edit_seats', room_id=room.id) }}">Add seats</a>
    {% endcall %}
    {% endif %}
  </section>

  <div class="stack sticky">
    {% include "rooms/seat_panel.html" %}
    <form class="panel stack" method="post" action="{{ build_view_path(request, 'mark_beacons', room_id=room.id) }}">
      {{ forms.csrf(request) }}
      <h2 class="panel-title m-0">Beacons</h2>
      {% if room.beacons_failed_at %}
      <p class="text-secondary m-0">Once they are repaired, seats are released again when their members leave.</p>
      <button class="btn" name="state" value="working">{{ ui.icon("broadcast") }}Mark beacons as working</button>
      {% else %}
      <p class="text-secondary m-0">To a phone, a dead beacon looks like leaving. Mark it so that nobody here loses a seat.</p>
      <button class="btn" name="state" value="failed">{{ ui.icon("broadcast-off") }}Mark beacons as failed</button>
      {% endif %}
    </form>
  </div>
</div>
{% endblock %}
