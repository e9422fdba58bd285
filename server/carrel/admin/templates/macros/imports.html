{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}

{% macro state_badge(state) %}
{% set badges = {
  "queued": ("info", "Waiting"), "delayed": ("warning", "Waiting"), "running": ("info", "Running"),
  "interrupted": ("danger", "Interrupted"), "failed": ("danger", "Failed"), "ready": ("primary", "Ready to import"),
  "rejected": ("danger", "Needs fixing"), "imported": ("success", "Imported"),
} %}
{{ ui.badge(*badges[state]) }}
{% endmacro %}

{% macro option_fields(form) %}
{{ forms.field(form.encoding) }}
{{ forms.field(form.date_order, class="for-loans") }}
{{ forms.field(form.copy_field, class="for-catalog") }}
{% endmacro %}

{% macro issues(title, tone, rows, count, position_label) %}
{% if count %}
{% set has_columns = rows | selectattr("column") | list %}
<section class="panel panel-flush">
  <h2 class="panel-title">{{ title }} {{ ui.badge(tone, count | number) }}</h2>
  <div class="table-responsive">
    <table class="table">
      <thead><tr><th class="w-1">{{ position_label | capitalize }}</th>{% if has_columns %}<th class="w-1">Column</th>{% endif %}<th>Cause</th></tr></thead>
      <tbody>
        {% for issue in rows %}
        <tr><td><strong>{{ issue.position or "File" }}</strong></td>{% if has_columns %}<td>{% if issue.column %}<code>{{ issue.column }}</code>{% endif %}</td>{% endif %}<td class="text-break">{{ issue.message }}</td></tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% if count > rows | length %}<div class="panel-footer text-secondary">The first {{ rows | length | number }} are listed.</div>{% endif %}
</section>
{% endif %}
{% endmacro %}
