{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/circulation.html" as circulation %}
{% block title %}{{ member.name }}{% endblock %}
{% block eyebrow %}{{ ui.back_link(build_path(request, "list", identity="member"), "Members") }}{% endblock %}
{% block subtitle %}{{ [member.library_id, member.type | capitalize, member.email] | select | join(" · ") }} {{ circulation.member_status(member) }}{% endblock %}
{% block actions %}
{% if has_desk %}<a class="btn btn-primary" href="{{ build_view_path(request, 'lend_copies', member_id=member.id) }}">{{ ui.icon("book-upload") }}Check out</a>{% endif %}
{% endblock %}
{% block content %}
{% if not has_desk %}{{ ui.notice("info", "Koha has the current loans and holds", "This is the copy that Carrel last read.") }}{% endif %}
{% if seating %}
{% call ui.notice("primary", "Seat " ~ seating.seat.label ~ " in " ~ seating.room.name, ("Stepped out. " if seating.assignment.state == "away" else "") ~ "Assigned until " ~ seating.assignment.ends_at | time, "armchair") %}
<a class="btn" href="{{ build_view_path(request, 'show_room', room_id=seating.room.id) }}?seat={{ seating.seat.id }}">Show seat</a>
{% endcall %}
{% endif %}
{{ circulation.account(request, loans, holds) }}
{% endblock %}
