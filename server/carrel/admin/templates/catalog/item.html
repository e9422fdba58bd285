{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/circulation.html" as circulation %}
{% block title %}{{ item.title }}{% endblock %}
{% block eyebrow %}{{ ui.back_link(build_view_path(request, "search_items"), "Catalog") }}{% endblock %}
{% block subtitle %}{{ [item.authors | join("; "), item.year, item.call_number, item.isbn and "ISBN " ~ item.isbn] | select | join(" · ") }}{% endblock %}
{% block content %}
{% set statuses = {
  "available": ("success", "Available"), "onLoan": ("info", "On loan"), "onHold": ("warning", "On the hold shelf"),
  "missing": ("danger", "Missing"), "unavailable": ("neutral", "Not for loan"),
} %}
{% if item.is_withdrawn %}{{ ui.notice("warning", "This title has been withdrawn", "Members no longer find it in the app.") }}{% endif %}
<section class="panel panel-flush">
  <h2 class="panel-title">Copies <span class="tally">{{ copies | length }}</span></h2>
  {% if copies %}
  <div class="table-responsive">
    <table class="table table-vcenter">
      <thead><tr><th>Copy</th><th>Status</th><th>Member</th><th><span class="visually-hidden">Actions</span></th></tr></thead>
      <tbody>
        {% for copy in copies %}
        {% set member = borrowers.get(copy.id) or queue | selectattr(1, "eq", copy.id) | map(attribute=2) | first %}
        <tr {% if copy.id == selected_copy_id %}aria-current="true"{% endif %}>
          <td><strong>{{ copy.barcode or "No barcode" }}</strong><small>{{ copy.location }}</small></td>
          <td>{{ ui.badge(*statuses[copy.status]) }} {% if copy.due_date %}{{ circulation.due_badge(copy.due_date) }}{% endif %}</td>
          <td>{% if member %}{{ circulation.member_link(request, member.id, member.name, member.library_id) }}{% endif %}</td>
          <td>
            {% if copy.barcode and not copy.external_id %}
            <form class="btn-list flex-nowrap justify-content-end" method="post" action="{{ build_view_path(request, 'mark_copy', item_id=item.id) }}">
              {{ forms.csrf(request) }}
              <input type="hidden" name="barcode" value="{{ copy.barcode }}">
              {% if copy.status in ("missing", "unavailable") %}
              <button class="btn" name="change" value="in circulation">Put back in circulation</button>
              {% else %}
              <button class="btn" name="change" value="missing">Mark missing</button>
              <button class="btn" name="change" value="not for loan">Mark not for loan</button>
              {% endif %}
            </form>
            {% endif %}
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% else %}
  {{ ui.empty("books-off", "No copies", "Copies arrive with the catalog import.") }}
  {% endif %}
</section>
<section class="panel">
  <h2 class="panel-title">Holds <span class="tally">{{ queue | length }}</span></h2>
  {% for hold, _, member in queue %}
  <div class="entry">{{ circulation.member_link(request, member.id, member.name, member.library_id) }}{{ circulation.hold_badge(hold) }}</div>
  {% else %}
  {{ ui.empty("bookmark", "No holds", "Members can place one in the app while every copy is out.") }}
  {% endfor %}
</section>
{% endblock %}
