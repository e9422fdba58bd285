{% extends "lists/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/circulation.html" as circulation %}
{% set search_label = "Member, library ID, title or barcode" %}
{% set columns = [("For", "member_name"), ("Title", "item_title"), ("Collect by", "pickup_by")] %}
{% block subtitle %}What should be on the shelf now. Check in any other copy there to see where it goes.{% endblock %}
{% block row %}
<td>{{ circulation.member_link(request, row.member_id, row.member_name, row.library_id) }}</td>
<td>{{ circulation.title_link(request, row.item_id, row.item_title, row.barcode) }}</td>
<td>{{ circulation.pickup_badge(row.pickup_by) }}</td>
{% endblock %}
{% block empty %}{{ ui.empty("bookmark", "The hold shelf is empty", "Check-in tells you when a copy goes here, and for whom.") }}{% endblock %}
