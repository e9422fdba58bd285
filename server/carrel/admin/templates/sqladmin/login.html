{% extends "base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% block title %}Sign in{% endblock %}
{% block body %}
<main class="splash">
  <img src="{{ build_path(request, 'assets', path='mark.svg') }}" alt="" width="72" height="72">
  <h1>Carrel</h1>
  <p>Back office of {{ library_name }}</p>
  <form class="panel stack" method="post">
    {{ forms.csrf(request) }}
    <h2 class="panel-title m-0">Staff sign-in</h2>
    {% if error %}{{ ui.notice("danger", error) }}{% endif %}
    <div>
      <label class="form-label" for="username">Username</label>
      <input id="username" name="username" class="form-control" value="{{ username }}" maxlength="64" autocomplete="username" autocapitalize="off" required {{ "autofocus" if not username }}>
    </div>
    <div>
      <label class="form-label" for="password">Password</label>
      <input id="password" name="password" class="form-control" type="password" autocomplete="current-password" required {{ "autofocus" if username }}>
    </div>
    <button class="btn btn-primary btn-lg">Sign in</button>
    <div class="field-hint text-center m-0">For an account or a new password, ask your library's IT.</div>
  </form>
</main>
{% endblock %}
