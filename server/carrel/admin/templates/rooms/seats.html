{% extends "rooms/base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/rooms.html" as rooms %}
{% set current_tab = "edit_seats" %}
{% block content %}
<div class="columns columns-aside seat-editor">
  <form id="seat-selection" class="panel stack" method="post" action="{{ build_view_path(request, 'change_seats', room_id=room.id) }}">
    {{ forms.csrf(request) }}
    {% if seats %}
    <div class="section-title m-0">
      <div>
        <h2 class="panel-title m-0">{{ seats | length | count_of("seat") }}</h2>
        <small>Select seats to close, reopen, change or delete them.</small>
      </div>
      <label class="form-check m-0"><input id="select-all-seats" class="form-check-input" type="checkbox"><span class="form-check-label">Select all</span></label>
    </div>
    {{ rooms.legend(seats) }}
    {% call(seat, style) rooms.seat_grid(layout) %}
    <label class="seat seat-{{ seat.state }}" style="{{ style }}" title="{{ seat.label }}{% if seat.row %}: row {{ seat.row }}, column {{ seat.column }}{% endif %}">
      <input type="checkbox" name="seat" value="{{ seat.id }}" aria-label="Seat {{ seat.label }}, {{ rooms.state_labels[seat.state] | lower }}">{{ rooms.seat_face(seat) }}
    </label>
    {% endcall %}
    {% else %}
    {% call ui.empty("layout-grid", "No seats yet", "Add a block of seats for each group of desks, or import a seat plan.") %}
    <a class="btn" href="{{ build_view_path(request, 'show_uploads') }}?kind=seats">Import seats</a>
    {% endcall %}
    {% endif %}
  </form>

  <section class="panel stack sticky when-selected" aria-labelledby="selection-title">
    <h2 id="selection-title" class="panel-title m-0">Selected seats <span id="selection-count" class="tally"></span></h2>
    <div class="field-pair">
      <button class="btn" form="seat-selection" name="change" value="close">{{ ui.icon("lock") }}Close</button>
      <button class="btn" form="seat-selection" name="change" value="reopen">{{ ui.icon("lock-open") }}Reopen</button>
    </div>
    <div class="field-hint m-0">A member keeps a closed seat until their time is up.</div>
    <hr class="m-0">
    {{ forms.checkboxes(form.features, form="seat-selection") }}
    <button class="btn" form="seat-selection" name="change" value="features">Replace their features</button>
    <hr class="m-0">
    <button class="btn btn-outline-danger" form="seat-selection" name="change" value="delete" {{ forms.confirm("Delete the selected seats?", "Their history is deleted too. To take seats out of use for a while, close them.", "Delete seats") }}>Delete</button>
  </section>

  <form class="panel stack sticky when-unselected" method="post">
    {{ forms.csrf(request) }}
    <h2 class="panel-title m-0">Add a block of seats</h2>
    <div class="field-pair">
      {% for field in [form.row_count, form.column_count, form.first_row, form.first_column, form.label_prefix, form.first_number] %}{{ forms.field(field) }}{% endfor %}
    </div>
    <div class="field-hint m-0">Seats are numbered row by row. A row or column that you skip is an aisle.</div>
    {{ forms.checkboxes(form.features, form.features.data or ()) }}
    <button class="btn btn-primary">Add seats</button>
  </form>
</div>
{% endblock %}
