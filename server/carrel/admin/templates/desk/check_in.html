{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% block title %}Check in{% endblock %}
{% block eyebrow %}Desk{% endblock %}
{% block notices %}
{{ forms.scanner(request, form.barcode, "Copy barcode", "barcode", "Check in", "Scan each returned copy, or type its barcode and press Enter.") }}
<div class="scan-result">{{ super() }}</div>
{% endblock %}
{% block content %}
<section class="panel">
  <h2 class="panel-title">Your latest check-ins today</h2>
  {% for action in actions %}
  <div class="entry"><span>{{ action.description }}</span><span class="text-secondary">{{ action.created_at | time }}</span></div>
  {% else %}
  {{ ui.empty("book-download", "None yet", "Each scan says whether the copy goes back to the shelves or to the hold shelf.") }}
  {% endfor %}
</section>
{% endblock %}
