{% import "macros/ui.html" as ui %}

{% macro csrf(request) %}<input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">{% endmacro %}

{% macro control(field) %}
{% set base_class = "form-select" if field.type == "SelectField" else "form-control" %}
{% set error_attributes = {"aria-invalid": "true", "aria-describedby": field.id ~ "-error"} if field.errors else {} %}
{{ field(class_=base_class ~ (" is-invalid" if field.errors else ""), autocomplete="off", **dict(kwargs, **error_attributes)) }}
{% if field.errors %}<div id="{{ field.id }}-error" class="field-error">{{ field.errors[0] }}</div>{% endif %}
{% endmacro %}

{% macro field(field, class="") %}
<div class="{{ class }}">
  {{ field.label(class_="form-label") }}
  {{ control(field, **kwargs) }}
  {% if field.description %}<div class="field-hint">{{ field.description }}</div>{% endif %}
</div>
{% endmacro %}

{% macro checkboxes(field, selected_values=()) %}
<fieldset>
  <legend class="form-label">{{ field.label.text }}</legend>
  {% for value, label in field.choices %}
  <label class="form-check"><input class="form-check-input" type="checkbox" name="{{ field.name }}" value="{{ value }}" {{ "checked" if value in selected_values }}{{ kwargs | xmlattr }}><span class="form-check-label">{{ label }}</span></label>
  {% endfor %}
</fieldset>
{% endmacro %}

{# The field is always empty, so that the next scan does not add to the last one. #}
{% macro scanner(request, field, label, icon_name, button_label, hint, is_required=true) %}
<form class="panel scanner" method="post">
  {{ csrf(request) }}
  <label class="panel-title" for="{{ field.id }}">{{ label }}</label>
  <div class="scanner-row">
    {{ ui.icon(icon_name) }}
    <input id="{{ field.id }}" name="{{ field.name }}" class="form-control" maxlength="{{ field.flags.maxlength }}" autocomplete="off" autocapitalize="off" spellcheck="false" aria-describedby="scanner-hint" autofocus {{ "required" if is_required }}>
    <button class="btn btn-primary">{{ button_label }}</button>
  </div>
  {% if field.errors %}<div class="field-error">{{ field.errors[0] }}</div>{% endif %}
  <div id="scanner-hint" class="field-hint">{{ hint }}</div>
</form>
{% endmacro %}

{% macro search(request, label) %}
<form class="search" role="search">
  {{ ui.icon("search") }}
  <input class="form-control" type="search" name="search" value="{{ request.query_params.get('search', '') }}" placeholder="{{ label }}" aria-label="{{ label }}" maxlength="100" autocomplete="off" autofocus>
  {% if caller %}{{ caller() }}{% endif %}
  <button class="btn btn-primary">Search</button>
</form>
{% endmacro %}

{# Attributes that make a submit button ask first. #}
{% macro confirm(question, detail, accept_label) -%}
data-confirm="{{ question }}" data-confirm-detail="{{ detail }}" data-confirm-label="{{ accept_label }}"
{%- endmacro %}
