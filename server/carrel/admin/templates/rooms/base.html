{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}{{ room.name }}{% endblock %}
{% block eyebrow %}{{ ui.back_link(build_view_path(request, "show_rooms"), "Rooms") }}{% endblock %}
{% block tabs %}
<nav class="chips" aria-label="Room">
  {% for view_name, icon, label in [("show_room", "activity", "Live"), ("edit_seats", "layout-grid", "Seats"), ("edit_hours", "clock", "Hours"), ("edit_room", "settings", "Settings")] %}
  <a href="{{ build_view_path(request, view_name, room_id=room.id) }}" {% if view_name == current_tab %}aria-current="page"{% endif %}>{{ ui.icon(icon) }}{{ label }}</a>
  {% endfor %}
</nav>
{% endblock %}
