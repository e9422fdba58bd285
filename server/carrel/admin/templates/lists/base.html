{# The frame of SQLAdmin's list route. A child sets `columns` to pairs of a label and a sort key. #}
{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% block title %}{{ model_view.name }}{% endblock %}
{% block eyebrow %}{{ model_view.category }}{% endblock %}

{% block content %}
{% set params = request.query_params %}
{% call forms.search(request, search_label) %}{% block search_fields %}{% endblock %}{% endcall %}
<section class="panel panel-flush">
  {% if pagination.rows %}
  <div class="table-responsive">
    <table class="table table-vcenter">
      <thead>
        <tr>
          {% for label, key in columns %}
          {% set direction = params.get("sort", "asc") if key and params.get("sortBy", model_view.column_default_sort) == key %}
          <th {% if direction %}aria-sort="{{ 'descending' if direction == 'desc' else 'ascending' }}"{% endif %}>
            {% if key %}
            {% set url = request.url.include_query_params(sortBy=key, sort="desc" if direction == "asc" else "asc", page=1) %}
            <a href="?{{ url.query }}">{{ label }}{% if direction %} {{ ui.icon("arrow-down" if direction == "desc" else "arrow-up") }}{% endif %}</a>
            {% else %}{{ label }}{% endif %}
          </th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for row in pagination.rows %}<tr>{% block row scoped %}{% endblock %}</tr>{% endfor %}
      </tbody>
    </table>
  </div>
  {% set offset = (pagination.page - 1) * pagination.page_size %}
  {% set summary = (offset + 1) | number ~ " to " ~ (offset + pagination.rows | length) | number ~ " of " ~ pagination.count | number %}
  {{ ui.pager(request, pagination.page, pagination.has_next, summary) }}
  {% elif params.get("search") %}
  {% call ui.empty("search-off", "Nothing matches", "Check the spelling, or search for fewer letters.") %}
  <a class="btn" href="{{ request.url.path }}">Clear the search</a>
  {% endcall %}
  {% else %}
  {% block empty %}{% endblock %}
  {% endif %}
</section>
{% endblock %}
