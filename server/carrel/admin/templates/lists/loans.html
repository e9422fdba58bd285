{% extends "lists/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/circulation.html" as circulation %}
{% set search_label = "Member, library ID, title or barcode" %}
{% set columns = [("Title", "item_title"), ("Member", "member_name"), ("Lent", "loaned_at"), ("Due", "due_date")] %}
{% set is_overdue_only = "overdue" in request.query_params %}
{% block tabs %}
<nav class="chips" aria-label="Filter">
  <a href="{{ request.url.path }}" {% if not is_overdue_only %}aria-current="page"{% endif %}>All on loan</a>
  <a href="?overdue=1" {% if is_overdue_only %}aria-current="page"{% endif %}>Overdue</a>
</nav>
{% endblock %}
{% block search_fields %}{% if is_overdue_only %}<input type="hidden" name="overdue" value="1">{% endif %}{% endblock %}
{% block row %}
<td>{{ circulation.title_link(request, row.item_id, row.item_title, row.barcode) }}</td>
<td>{{ circulation.member_link(request, row.member_id, row.member_name, row.library_id) }}</td>
<td class="text-secondary text-nowrap">{{ row.loaned_at | instant | sentence }}</td>
<td>{{ circulation.due_badge(row.due_date) }}</td>
{% endblock %}
{% block empty %}
{% if is_overdue_only %}{{ ui.empty("circle-check", "Nothing is overdue", "Loans appear here on the day after they are due.") }}
{% else %}{{ ui.empty("book", "Nothing is on loan", "Lend a copy under Check out, or import your current loans.") }}{% endif %}
{% endblock %}
