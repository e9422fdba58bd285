{% extends "lists/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/circulation.html" as circulation %}
{% set search_label = "Action, staff account or member" %}
{% set columns = [("When", none), ("Staff", none), ("Action", none), ("Member", none)] %}
{% block subtitle %}Every change made in the back office. Members and reasons are removed after {{ retention_days | count_of("day") }}.{% endblock %}
{% block row %}
<td class="text-secondary text-nowrap">{{ row.created_at | instant | sentence }}</td>
<td>{{ row.username }}</td>
<td>{{ row.description }}{% if row.note %}<small>Reason: {{ row.note }}</small>{% endif %}</td>
<td>{% if row.member_id %}{{ circulation.member_link(request, row.member_id, row.member_name, row.library_id) }}{% endif %}</td>
{% endblock %}
{% block empty %}{{ ui.empty("history", "No activity yet", "Changes that staff make appear here.") }}{% endblock %}
