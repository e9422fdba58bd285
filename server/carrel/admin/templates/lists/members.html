{% extends "lists/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/circulation.html" as circulation %}
{% set search_label = "Name, library ID or email" %}
{% set columns = [("Member", "name"), ("Type", none), ("Email", none), ("Status", none)] %}
{% block row %}
<td>{{ circulation.member_link(request, row.id, row.name, row.library_id) }}</td>
<td>{{ row.type | capitalize }}</td>
<td class="text-secondary">{{ row.email or "None on file" }}</td>
<td>{{ circulation.member_status(row) }}</td>
{% endblock %}
{% block empty %}{{ ui.empty("users", "No members yet", "A member appears after signing in to the app, or once you scan their card.") }}{% endblock %}
