{% macro icon(name) %}<i class="ti ti-{{ name }}" aria-hidden="true"></i>{% endmacro %}

{% macro avatar(name) %}<span class="initial" aria-hidden="true">{{ name[:1] | upper }}</span>{% endmacro %}

{# Tones: primary, success, warning, danger, info, neutral. #}
{% macro badge(tone, text) %}<span class="pill tone-{{ tone }}">{{ text }}</span>{% endmacro %}

{% macro notice(tone, title, detail="", icon_name=none) %}
{% set icons = {"success": "circle-check", "danger": "alert-circle", "warning": "alert-triangle"} %}
<div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon(icon_name or icons.get(tone, "info-circle")) }}
  <div class="notice-text"><strong>{{ title }}</strong>{% if detail %}<span>{{ detail }}</span>{% endif %}</div>
  {% if caller %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro empty(icon_name, title, detail) %}
<div class="blank">
  <span class="tile-icon tone-primary">{{ icon(icon_name) }}</span>
  <h3>{{ title }}</h3>
  <p>{{ detail }}</p>
  {% if caller %}<div class="btn-list justify-content-center">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{% macro bar(fraction, tone, label) %}
{% set percent = (fraction * 100) | round | int %}
<div class="meter tone-{{ tone }}" role="progressbar" aria-label="{{ label }}" aria-valuenow="{{ percent }}"><span style="width: {{ percent }}%"></span></div>
{% endmacro %}

{# Attributes that make the element with this id reload itself from `url`. #}
{% macro poll(id, url, interval="5s") -%}
id="{{ id }}" hx-get="{{ url }}" hx-trigger="every {{ interval }}" hx-select="#{{ id }}" hx-swap="outerMorph"
{%- endmacro %}

{% macro back_link(path, label) %}<a href="{{ path }}">{{ icon("chevron-left") }}{{ label }}</a>{% endmacro %}

{% macro pager(request, page, has_next, summary) %}
<div class="panel-footer">
  <span class="text-secondary">{{ summary }}</span>
  {% if page > 1 or has_next %}
  <nav class="btn-list" aria-label="Pages">
    {% for label, target, is_enabled in [("Previous", page - 1, page > 1), ("Next", page + 1, has_next)] %}
    {% if is_enabled %}
    <a class="btn" href="?{{ request.url.include_query_params(page=target).query }}">{{ label }}</a>
    {% else %}
    <span class="btn disabled">{{ label }}</span>
    {% endif %}
    {% endfor %}
  </nav>
  {% endif %}
</div>
{% endmacro %}
