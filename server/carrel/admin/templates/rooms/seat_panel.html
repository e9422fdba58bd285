{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/rooms.html" as rooms %}
{% import "macros/circulation.html" as circulation %}
{% set seat = selected_seat %}
<section class="panel stack" aria-label="Selected seat">
  {% if not seat %}
  {{ ui.empty("click", "Choose a seat", "See who has it, release it, or assign it to a member.") }}
  {% else %}
  {% set tones = {"free": "success", "assigned": "info", "away": "warning", "closed": "neutral"} %}
  <div>
    <div class="section-title m-0"><h2>Seat {{ seat.label }}</h2>{{ ui.badge(tones[seat.state], rooms.state_labels[seat.state]) }}</div>
    {% if seat.features %}<small>{% for feature in seat.features %}{{ feature_labels[feature] }}{{ " · " if not loop.last }}{% endfor %}</small>{% endif %}
  </div>
  {% if seat.id in holders %}
  {% set assignment, member = holders[seat.id] %}
  {{ circulation.member_link(request, member.id, member.name, member.library_id) }}
  <dl class="facts">
    <div><dt>Since</dt><dd>{{ assignment.started_at | time }}</dd></div>
    <div><dt>Until</dt><dd>{{ assignment.ends_at | time }}</dd></div>
    {% if assignment.auto_release_at %}<div><dt>Must be back by</dt><dd>{{ assignment.deadline | time }}</dd></div>{% endif %}
  </dl>
  <form class="stack" method="post" action="{{ build_view_path(request, 'release_seat', room_id=room.id, assignment_id=assignment.id) }}?seat={{ seat.id }}">
    {{ forms.csrf(request) }}
    {{ forms.field(release_form.note, autofocus=true, placeholder="Left unattended for an hour") }}
    <button class="btn btn-danger">Release seat</button>
  </form>
  {% elif seat.state == "closed" %}
  <p class="text-secondary m-0">Nobody can book this seat until you reopen it.</p>
  <a class="btn" href="{{ build_view_path(request, 'edit_seats', room_id=room.id) }}">Reopen under Seats</a>
  {% else %}
  <p class="text-secondary m-0">Assign it to a member whose phone doesn't work.</p>
  <form class="stack" method="post" action="{{ build_view_path(request, 'assign_seat', room_id=room.id) }}?seat={{ seat.id }}">
    {{ forms.csrf(request) }}
    {{ forms.field(assign_form.library_id, autofocus=true, placeholder="Scan the card or type the ID") }}
    <button class="btn btn-primary">Assign seat</button>
  </form>
  {% endif %}
  {% endif %}
</section>
