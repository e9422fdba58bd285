{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/rooms.html" as rooms %}

{% macro stat(style, icon, count, label, path) %}
<a class="stat stat-{{ style }}" href="{{ path }}">
  <span class="stat-icon">{{ ui.icon(icon) }}</span><strong>{{ count | number }}</strong><span>{{ label }}</span>
  <span class="stat-watermark">{{ ui.icon(icon) }}</span>
</a>
{% endmacro %}

{% block title %}Overview{% endblock %}
{% block eyebrow %}{{ get_local_now().strftime("%A") }} {{ get_local_now().day }} {{ get_local_now().strftime("%B") }}{% endblock %}
{% block actions %}
{% if has_desk %}
<a class="btn" href="{{ build_view_path(request, 'return_copies') }}">{{ ui.icon("book-download") }}Check in</a>
<a class="btn btn-primary" href="{{ build_view_path(request, 'choose_borrower') }}">{{ ui.icon("book-upload") }}Check out</a>
{% endif %}
{% endblock %}

{% block content %}
{% set rooms_path = build_view_path(request, "show_rooms") %}
{% set seats_path = build_view_path(request, "edit_seats", room_id=cards[0].room.id) if cards else none %}
{% set steps = [
  (cards, "Add a reading room", "Its name and usual opening hours.", build_view_path(request, "add_room")),
  (cards | sum(attribute="room.seat_count"), "Add its seats", "A block of rows and columns at a time.", seats_path),
  (has_beacons, "Register a beacon", "Phones book a seat only near a registered beacon.", build_view_path(request, "edit_beacons")),
] + ([(has_catalog, "Import the catalog", "From MARC 21, MARCXML or CSV.", build_view_path(request, "show_uploads"))] if has_desk else []) %}
<div class="stack" {{ ui.poll("overview", request.url.path) }}>
  {% if steps | rejectattr(0) | list %}
  <section class="panel">
    <h2 class="panel-title">Set up your library <span class="tally">{{ steps | selectattr(0) | list | length }} of {{ steps | length }}</span></h2>
    {% for is_done, title, detail, path in steps %}
    <div class="entry">
      <div class="identity">
        <span class="tile-icon tone-{{ 'success' if is_done else 'neutral' }}">{{ ui.icon("check") if is_done else loop.index }}</span>
        <div><strong>{{ title }}</strong><small>{{ detail }}</small></div>
      </div>
      {% if is_done %}{{ ui.badge("success", "Done") }}{% elif path %}<a class="btn" href="{{ path }}" aria-label="{{ title }}">Start</a>{% endif %}
    </div>
    {% endfor %}
  </section>
  {% endif %}

  <div class="stats">
    {{ stat("seats", "armchair", cards | sum(attribute="in_use_count"), "Seats in use", rooms_path) }}
    {% if has_desk %}
    {% set loans_path = build_path(request, "list", identity="open-loan") %}
    {{ stat("loans", "book", loan_count, "On loan", loans_path) }}
    {{ stat("holds", "bookmark", shelf_count, "On the hold shelf", build_path(request, "list", identity="ready-hold")) }}
    {{ stat("overdue" if overdue_count else "none", "alert-circle", overdue_count, "Overdue", loans_path ~ "?overdue=1") }}
    {% else %}
    {{ stat("loans", "door", cards | selectattr("room.is_open") | sum(attribute="room.free_count"), "Seats free in open rooms", rooms_path) }}
    {% endif %}
  </div>

  {% if not has_desk %}{% include "sync.html" %}{% endif %}

  {% if cards %}
  <div class="section-title"><h2>Reading rooms</h2><span class="live">Live · {{ get_local_now() | time }}</span></div>
  {{ rooms.room_cards(request, cards) }}
  {% endif %}

  <div class="columns columns-auto">
    {% if usual_occupancy %}
    {% set peak = usual_occupancy.hours | max(attribute="occupancy") %}
    {% set summary = "Usually busiest at %02d:00 on %ss" | format(peak.hour, weekday_names[usual_occupancy.weekday]) %}
    <section class="panel stack">
      <div class="section-title m-0"><h2 class="panel-title m-0">{{ summary }}</h2><a href="{{ build_view_path(request, 'show_occupancy') }}">Whole week</a></div>
      <div class="hour-bars" aria-hidden="true">
        {% for entry in usual_occupancy.hours %}
        <div title="{{ (entry.occupancy * 100) | round | int }}% of seats" {% if entry.hour == get_local_now().hour %}class="is-now"{% endif %}>
          <span style="height: {{ (entry.occupancy / (peak.occupancy or 1) * 100) | round | int }}%"></span><small>{{ "%02d" | format(entry.hour) if entry.hour is even }}</small>
        </div>
        {% endfor %}
      </div>
    </section>
    {% endif %}
    <section class="panel">
      <div class="section-title mt-0 mb-2"><h2 class="panel-title m-0">Latest activity</h2><a href="{{ build_path(request, 'list', identity='log-entry') }}">Whole log</a></div>
      {% for action in actions %}
      <div class="entry"><div class="identity">{{ ui.avatar(action.username) }}<div>{{ action.description }}<small>{{ action.username }} · {{ action.created_at | instant }}</small></div></div></div>
      {% else %}
      {{ ui.empty("history", "No activity yet", "Changes that staff make appear here.") }}
      {% endfor %}
    </section>
  </div>
</div>
{% endblock %}
