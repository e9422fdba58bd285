{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/rooms.html" as rooms %}
{% block title %}Rooms{% endblock %}
{% block eyebrow %}Seats{% endblock %}
{% block actions %}<a class="btn btn-primary" href="{{ build_view_path(request, 'add_room') }}">{{ ui.icon("plus") }}Add room</a>{% endblock %}
{% block content %}
{% if cards %}
<div {{ ui.poll("rooms", request.url.path) }}>{{ rooms.room_cards(request, cards) }}</div>
{% else %}
<div class="panel">
  {% call ui.empty("armchair", "No rooms yet", "Add your first reading room, or import all of them from a spreadsheet.") %}
  <a class="btn" href="{{ build_view_path(request, 'show_uploads') }}?kind=rooms">Import rooms</a>
  {% endcall %}
</div>
{% endif %}
{% endblock %}
