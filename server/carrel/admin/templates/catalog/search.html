{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/circulation.html" as circulation %}
{% block title %}Catalog{% endblock %}
{% block eyebrow %}Look up{% endblock %}
{% block content %}
{{ forms.search(request, "Barcode, title, author, ISBN or subject") }}
<section class="panel panel-flush">
  {% if results is none %}
  {{ ui.empty("barcode", "Find a title or a copy", "Scan a barcode, or type two or more letters, to see who has a copy and who is waiting.") }}
  {% elif results.items %}
  <div class="table-responsive">
    <table class="table table-vcenter">
      <thead><tr><th>Title</th><th>Call number</th><th>Copies</th></tr></thead>
      <tbody>
        {% for item in results.items %}
        {% set copies = item.availability %}
        <tr>
          <td>{{ circulation.title_link(request, item.id, item.title, [item.authors | join("; "), item.year] | select | join(" · ")) }}</td>
          <td class="text-secondary">{{ item.call_number }}</td>
          <td>
            {% if copies.copy_count %}{{ ui.badge("success" if copies.available_count else "warning", copies.available_count ~ " of " ~ copies.copy_count ~ " available") }}
            {% else %}{{ ui.badge("neutral", "No copies") }}{% endif %}
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {{ ui.pager(request, results.page, results.has_next_page, ("More than " if results.is_count_capped else "") ~ results.total_count | count_of("title")) }}
  {% else %}
  {% call ui.empty("search-off", "No items found", "Check the spelling or the barcode, or search for fewer words.") %}
  {% if results.suggestion %}<a class="btn" href="?search={{ results.suggestion | urlencode }}">Search for “{{ results.suggestion }}”</a>{% endif %}
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
