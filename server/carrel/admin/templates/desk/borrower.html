{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% block title %}Check out{% endblock %}
{% block eyebrow %}Desk{% endblock %}
{% block content %}
{{ forms.scanner(request, form.library_id, "Library card", "id", "Continue", "Scan the card or its barcode in the app, or type the library ID and press Enter.") }}
<div class="columns columns-auto">
  {% for icon, title, detail in [
    ("id", "1. Scan the card", "The member's loans and ready holds appear."),
    ("barcode", "2. Scan each copy", "It is lent at once, and its due date shows."),
    ("corner-down-left", "3. Press Enter", "Carrel is ready for the next card."),
  ] %}
  <div class="panel identity"><span class="tile-icon tone-primary">{{ ui.icon(icon) }}</span><div><strong>{{ title }}</strong><small>{{ detail }}</small></div></div>
  {% endfor %}
</div>
{% endblock %}
