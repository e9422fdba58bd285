{% import "macros/ui.html" as ui %}

{# `opening` is an OpeningState or a RoomResponse. #}
{% macro opening_text(opening) -%}
{% if opening.next_closing_at %}Open until {{ opening.next_closing_at | time }}
{%- elif opening.is_open %}Open 24 hours
{%- elif opening.next_opening_at %}Closed, opens {{ opening.next_opening_at | instant }}
{%- else %}Closed{% endif %}
{%- endmacro %}

{% macro room_cards(request, cards) %}
<div class="room-cards">
  {% for room, in_use_count, has_failed_beacons in cards %}
  {% set usable_count = in_use_count + room.free_count %}
  {% set share = in_use_count / usable_count if usable_count else 0 %}
  {% if not room.is_open or not usable_count %}{% set tone = "neutral" %}
  {% elif share == 1 %}{% set tone = "danger" %}
  {% elif share >= 0.8 %}{% set tone = "warning" %}
  {% else %}{% set tone = "success" %}{% endif %}
  <a id="room-{{ room.id }}" class="panel room-card" href="{{ build_view_path(request, 'show_room', room_id=room.id) }}">
    <div class="room-card-top">
      <div><h3>{{ room.name }}</h3><small>{{ opening_text(room) }}</small></div>
      <div class="room-count tone-{{ tone }}"><strong>{{ "Full" if tone == "danger" else room.free_count }}</strong><small>{{ "0" if tone == "danger" else "free" }} of {{ room.seat_count | number }}</small></div>
    </div>
    {{ ui.bar(share, tone, "Seats in use in " ~ room.name) }}
    <div class="room-card-bottom">
      <small>{{ in_use_count }} in use{% if room.seat_count > usable_count %} · {{ room.seat_count - usable_count }} closed{% endif %}</small>
      {% if has_failed_beacons %}{{ ui.badge("warning", "Beacons failed") }}{% endif %}
      {% if not room.seat_count %}{{ ui.badge("info", "No seats yet") }}{% endif %}
    </div>
  </a>
  {% endfor %}
</div>
{% endmacro %}

{# The caller draws one seat, given the seat and the style that places it. #}
{% macro seat_grid(layout) %}
<div class="seat-map">
  {% if layout.placed_seats %}
  <div class="seat-grid" style="grid-template-rows: {{ layout.row_tracks | join(' ') }}; grid-template-columns: {{ layout.column_tracks | join(' ') }}">
    {% for seat in layout.placed_seats %}{{ caller(seat, "grid-area: %d / %d" | format(seat.row, seat.column)) }}{% endfor %}
  </div>
  {% endif %}
  {% if layout.unplaced_seats %}
  <div class="seat-row">{% for seat in layout.unplaced_seats %}{{ caller(seat, "") }}{% endfor %}</div>
  {% endif %}
</div>
{% endmacro %}

{% set state_labels = {"free": "Free", "assigned": "In use", "away": "Stepped out", "closed": "Closed"} %}

{# Each state has its own mark, so that the grid reads without color. #}
{% macro seat_face(seat) %}
{% set state_icons = {"assigned": "user", "away": "clock", "closed": "x"} %}
{% set feature_icons = {"power": "bolt", "window": "sun", "accessible": "disabled"} %}
<span class="seat-marks">
  {%- if seat.state in state_icons %}{{ ui.icon(state_icons[seat.state]) }}
  {%- else %}{% for feature in seat.features %}{{ ui.icon(feature_icons[feature]) }}{% endfor %}{% endif -%}
</span>
<span class="seat-label">{{ seat.label }}</span>
{% endmacro %}

{% macro legend(seats) %}
<div class="color-key">
  {% for state, label in state_labels.items() %}
  <span><span class="swatch seat-{{ state }}"></span>{{ label }} <strong>{{ seats | selectattr("state", "eq", state) | list | length }}</strong></span>
  {% endfor %}
</div>
{% endmacro %}
