{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/circulation.html" as circulation %}
{% block title %}Check out{% endblock %}
{% block eyebrow %}Check out to{% endblock %}
{% block heading %}{{ member.name }}{% endblock %}
{% block subtitle %}{{ member.library_id }} · {{ member.type | capitalize }} {{ circulation.member_status(member) }}{% endblock %}
{% block actions %}<a class="btn" href="{{ build_view_path(request, 'choose_borrower') }}">Next member{{ ui.icon("arrow-right") }}</a>{% endblock %}
{% block notices %}
{{ forms.scanner(request, form.barcode, "Copy barcode", "barcode", "Check out", "Scan each copy. When you have finished, press Enter or scan the next card.", is_required=false) }}
<div class="scan-result">{{ super() }}</div>
{% endblock %}
{% block content %}
{% if held_barcode %}
<form method="post">
  {{ forms.csrf(request) }}
  <input type="hidden" name="barcode" value="{{ held_barcode }}">
  {% call ui.notice("info", "You can still lend it", "The other member's hold then waits for the next copy.") %}
  <button class="btn" name="override_hold" value="y">Lend it anyway</button>
  {% endcall %}
</form>
{% endif %}
{{ circulation.account(request, loans, holds) }}
{% endblock %}
