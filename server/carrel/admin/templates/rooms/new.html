{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Add a room{% endblock %}
{% block eyebrow %}{{ ui.back_link(build_view_path(request, "show_rooms"), "Rooms") }}{% endblock %}
{% block subtitle %}You add its seats next.{% endblock %}
{% block content %}<div class="columns columns-even">{% include "rooms/form.html" %}</div>{% endblock %}
