{% extends "rooms/base.html" %}
{% import "macros/forms.html" as forms %}
{% set current_tab = "edit_room" %}
{% block content %}
<div class="columns columns-even">
  {% include "rooms/form.html" %}
  <form class="panel stack" method="post" action="{{ build_view_path(request, 'delete_room', room_id=room.id) }}">
    {{ forms.csrf(request) }}
    <h2 class="panel-title m-0">Delete this room</h2>
    <p class="text-secondary m-0">Its seats and their history go with it. To shut the room for a while, add an exception under Hours.</p>
    <div><button class="btn btn-outline-danger" {{ forms.confirm("Delete " ~ room.name ~ "?", "Its seats and their history are deleted too. This can't be undone.", "Delete room") }}>Delete room</button></div>
  </form>
</div>
{% endblock %}
