{% extends "rooms/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% set current_tab = "edit_hours" %}
{% block content %}
<div class="columns columns-aside">
  <div class="stack">
    <form class="panel" method="post" action="{{ build_view_path(request, 'edit_hours', room_id=room.id) }}">
      {{ forms.csrf(request) }}
      <h2 class="panel-title">Every week</h2>
      {% for entry in weekday_form.days %}
      {% set weekday = weekday_names[loop.index0] %}
      <div class="entry weekday hours-fields">
        <strong>{{ weekday }}</strong>
        <div>{{ forms.control(entry.form.mode, aria_label=weekday ~ " hours") }}</div>
        <span class="when-usual text-secondary">{{ usual_hours | hours }}</span>
        <div class="when-other field-pair">
          <div>{{ forms.control(entry.form.opens_at, aria_label=weekday ~ " opens") }}</div>
          <div>{{ forms.control(entry.form.closes_at, aria_label=weekday ~ " closes") }}</div>
        </div>
      </div>
      {% endfor %}
      <div class="section-title mt-3"><span class="field-hint m-0">An earlier closing time also shortens today's bookings.</span><button class="btn btn-primary">Save week</button></div>
    </form>
  </div>

  <div class="stack">
    <form class="panel stack hours-fields" method="post" action="{{ build_view_path(request, 'add_exception', room_id=room.id) }}">
      {{ forms.csrf(request) }}
      <h2 class="panel-title m-0">Add an exception</h2>
      {{ forms.field(dated_form.first_day) }}
      {{ forms.field(dated_form.last_day) }}
      {{ forms.field(dated_form.mode) }}
      <div class="when-other field-pair">{{ forms.field(dated_form.opens_at) }}{{ forms.field(dated_form.closes_at) }}</div>
      <button class="btn btn-primary">Add exception</button>
    </form>
    <form class="panel" method="post" action="{{ build_view_path(request, 'remove_exception', room_id=room.id) }}">
      {{ forms.csrf(request) }}
      <h2 class="panel-title">Exceptions <span class="tally">{{ exceptions | length }}</span></h2>
      {% for day, hours in exceptions %}
      <div class="entry">
        <div><strong>{{ day | day }}</strong><small>{{ hours | hours }}</small></div>
        <button class="btn btn-icon" name="day" value="{{ day }}" aria-label="Remove the exception on {{ day | day }}" title="Remove">{{ ui.icon("x") }}</button>
      </div>
      {% else %}
      <p class="text-secondary m-0">None. Add one for a holiday or for exam week.</p>
      {% endfor %}
    </form>
  </div>
</div>
{% endblock %}
