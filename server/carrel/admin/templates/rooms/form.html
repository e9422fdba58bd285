{% import "macros/forms.html" as forms %}
<form class="panel stack" method="post">
  {{ forms.csrf(request) }}
  <h2 class="panel-title m-0">Name and usual hours</h2>
  {{ forms.field(form.name, autofocus=room is undefined, placeholder="Main Reading Room") }}
  <div class="field-pair">{{ forms.field(form.opens_at) }}{{ forms.field(form.closes_at) }}</div>
  <div class="field-hint m-0">A closing time before the opening time is on the next day. For a room that never closes, set both to midnight.</div>
  <div><button class="btn btn-primary">{{ "Add room" if room is undefined else "Save room" }}</button></div>
</form>
