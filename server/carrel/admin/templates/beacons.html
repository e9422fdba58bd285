{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% block title %}Beacons{% endblock %}
{% block eyebrow %}Seats{% endblock %}
{% block subtitle %}A beacon with no recent booking in a busy room may have a flat battery.{% endblock %}
{% block content %}
<div class="columns columns-aside">
  <section class="panel panel-flush">
    {% if usages %}
    <div class="table-responsive">
      <table class="table table-vcenter">
        <thead><tr><th>Major / minor</th><th>Place</th><th>Last booking</th><th><span class="visually-hidden">Actions</span></th></tr></thead>
        <tbody>
          {% for beacon, last_booking_at in usages %}
          {% set room = rooms.get(beacon.room_id) %}
          {% set name = beacon.major ~ " / " ~ beacon.minor %}
          {% if loop.changed(beacon.uuid) %}<tr class="group-row"><td colspan="4">UUID {{ beacon.uuid }}</td></tr>{% endif %}
          <tr {% if beacon is sameas edited_beacon %}aria-current="true"{% endif %}>
            <td><div class="identity"><span class="tile-icon tone-primary">{{ ui.icon("door-enter" if beacon.zone == "entrance" else "broadcast") }}</span><strong class="text-nowrap">{{ name }}</strong></div></td>
            <td>
              {{ ["Entrance" if beacon.zone == "entrance", room and room.name] | select | join(", ") or "No room" }}
              {% if room and room.beacons_failed_at %}{{ ui.badge("warning", "Marked as failed") }}{% endif %}
            </td>
            <td class="text-nowrap">{{ last_booking_at | instant | sentence if last_booking_at else ui.badge("neutral", "Never used") }}</td>
            <td>
              <form class="btn-list flex-nowrap justify-content-end" method="post" action="{{ build_view_path(request, 'delete_beacon', beacon_id=beacon.id) }}">
                {{ forms.csrf(request) }}
                <a class="btn btn-icon" href="?beacon={{ beacon.id }}" aria-label="Move beacon {{ name }}" title="Move">{{ ui.icon("pencil") }}</a>
                <button class="btn btn-icon" aria-label="Delete beacon {{ name }}" title="Delete" {{ forms.confirm("Delete beacon " ~ name ~ "?", "Members near it can no longer book a seat.", "Delete beacon") }}>{{ ui.icon("trash") }}</button>
              </form>
            </td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% else %}
    {% call ui.empty("broadcast", "No beacons yet", "Members can book a seat only near a registered beacon.") %}
    <a class="btn" href="{{ build_view_path(request, 'show_uploads') }}?kind=beacons">Import beacons</a>
    {% endcall %}
    {% endif %}
  </section>

  <form class="panel stack sticky" method="post">
    {{ forms.csrf(request) }}
    {% set is_edit = edited_beacon is not none %}
    <h2 class="panel-title m-0">{{ "Move a beacon" if is_edit else "Add a beacon" }}</h2>
    {{ forms.field(form.uuid, class="uuid-field", readonly=is_edit, spellcheck="false") }}
    <div class="field-pair">{{ forms.field(form.major, readonly=is_edit) }}{{ forms.field(form.minor, readonly=is_edit) }}</div>
    {{ forms.field(form.zone, autofocus=is_edit) }}
    {{ forms.field(form.room_id) }}
    <button class="btn btn-primary">Save beacon</button>
    {% if is_edit %}<a class="btn" href="{{ request.url.path }}">Cancel</a>{% endif %}
  </form>
</div>
{% endblock %}
