{% import "macros/ui.html" as ui %}

{% macro title_link(request, item_id, title, detail=none) %}
<div class="identity">
  <span class="cover cover-{{ (item_id or 0) % 5 }}" aria-hidden="true">{{ title[:1] | upper }}</span>
  <div>
    {% if item_id %}<a href="{{ build_view_path(request, 'show_item', item_id=item_id) }}">{{ title }}</a>{% else %}<strong>{{ title }}</strong>{% endif %}
    {% if detail %}<small>{{ detail }}</small>{% endif %}
  </div>
</div>
{% endmacro %}

{% macro member_link(request, member_id, name, library_id) %}
<div class="identity">
  {{ ui.avatar(name) }}
  <div><a href="{{ build_view_path(request, 'show_member', member_id=member_id) }}">{{ name }}</a><small>{{ library_id }}</small></div>
</div>
{% endmacro %}

{% macro member_status(member) %}
{{ ui.badge("danger", "Suspended") if member.status == "suspended" else ui.badge("success", "Active") }}
{% endmacro %}

{% macro due_badge(due_date) %}
{% set days_left = (due_date - get_local_now().date()).days %}
{% if days_left < 0 %}{{ ui.badge("danger", (-days_left) | count_of("day") ~ " overdue") }}
{% elif days_left == 0 %}{{ ui.badge("warning", "Due today") }}
{% else %}{{ ui.badge("neutral", "Due " ~ due_date | day) }}{% endif %}
{% endmacro %}

{% macro pickup_badge(pickup_by, prefix="") %}
{% set today = get_local_now().date() %}
{% if not pickup_by %}{{ ui.badge("success", "Ready") }}
{% elif pickup_by < today %}{{ ui.badge("danger", "Not collected") }}
{% elif pickup_by == today %}{{ ui.badge("warning", "Last day today") }}
{% else %}{{ ui.badge("success", prefix ~ pickup_by | day) }}{% endif %}
{% endmacro %}

{% macro hold_badge(hold) %}
{{ pickup_badge(hold.pickup_by, "Ready until ") if hold.status == "ready" else ui.badge("info", hold.queue_position | ordinal ~ " in line") }}
{% endmacro %}

{% macro account(request, loans, holds) %}
<div class="columns columns-even">
  <section class="panel" aria-labelledby="loans-title">
    <h2 id="loans-title" class="panel-title">Loans <span class="tally">{{ loans | length }}</span></h2>
    {% for loan, barcode in loans %}
    <div class="entry">
      {{ title_link(request, loan.item_id, loan.item_title, [barcode, "lent " ~ loan.loaned_at | instant] | select | join(" · ")) }}
      {{ due_badge(loan.due_date) }}
    </div>
    {% else %}
    {{ ui.empty("book", "No loans", "Copies that this member borrows appear here.") }}
    {% endfor %}
  </section>
  <section class="panel" aria-labelledby="holds-title">
    <h2 id="holds-title" class="panel-title">Holds <span class="tally">{{ holds | length }}</span></h2>
    {% for hold in holds %}
    <div class="entry">
      {{ title_link(request, hold.item_id, hold.item_title, "Placed " ~ hold.placed_at | instant) }}
      {{ hold_badge(hold) }}
    </div>
    {% else %}
    {{ ui.empty("bookmark", "No holds", "Members place holds in the app.") }}
    {% endfor %}
  </section>
</div>
{% endmacro %}
