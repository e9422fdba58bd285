{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Occupancy{% endblock %}
{% block eyebrow %}Reports{% endblock %}
{% block subtitle %}The average share of seats in use over the last {{ week_count }} weeks, up to yesterday.{% endblock %}
{% block actions %}
{% if peak %}<a class="btn btn-primary" href="{{ build_view_path(request, 'export_occupancy') }}{% if room_id %}?room={{ room_id }}{% endif %}">{{ ui.icon("download") }}Download CSV</a>{% endif %}
{% endblock %}
{% block tabs %}
{% if rooms %}
<nav class="chips" aria-label="Room">
  <a href="{{ request.url.path }}" {% if not room_id %}aria-current="page"{% endif %}>All rooms</a>
  {% for room in rooms %}<a href="?room={{ room.id }}" {% if room.id == room_id %}aria-current="page"{% endif %}>{{ room.name }}</a>{% endfor %}
</nav>
{% endif %}
{% endblock %}
{% block content %}
<section class="panel stack">
  {% if peak %}
  {% set peak_share, peak_weekday, peak_hour = peak %}
  <div class="section-title m-0">
    <div>
      <h2>Busiest on {{ weekday_names[peak_weekday] }}s at {{ "%02d:00" | format(peak_hour) }}</h2>
      <small>{{ (peak_share * 100) | round | int }}% of seats are in use then.</small>
    </div>
    <div class="color-key" aria-hidden="true">0%{% for level in range(1, 6) %}<span class="swatch heat-{{ level }}"></span>{% endfor %}100%</div>
  </div>
  <div class="table-responsive" tabindex="0">
    <table class="heatmap" aria-label="Percent of seats in use, by weekday and hour">
      <thead><tr><td></td>{% for hour in hours %}<th scope="col">{{ "%02d" | format(hour) }}</th>{% endfor %}</tr></thead>
      <tbody>
        {% for weekday in weekday_names %}
        <tr>
          <th scope="row">{{ weekday[:3] }}</th>
          {% set hourly_shares = shares.get(loop.index0) %}
          {% for hour in hours if hourly_shares %}
          {% set percent = (hourly_shares[hour] * 100) | round | int %}
          <td class="heat-{{ [(percent / 20) | round(0, 'ceil') | int, 5] | min }}" title="{{ weekday }} {{ '%02d:00' | format(hour) }}: {{ percent }}%">{{ percent or "" }}</td>
          {% else %}
          <td class="heat-0" colspan="{{ hours | length }}">No bookings on {{ weekday }}s yet</td>
          {% endfor %}
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% else %}
  {{ ui.empty("chart-bar", "Nothing to chart yet", "The chart starts on the day after the first bookings.") }}
  {% endif %}
</section>
{% endblock %}
