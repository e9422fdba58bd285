{% extends "base.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}

{% macro menu_link(path, icon, label, is_current) %}
<a class="menu-link" href="{{ path }}" {% if is_current %}aria-current="page"{% endif %}>{{ ui.icon(icon) }}{{ label }}</a>
{% endmacro %}

{% block body %}
{% set index_path = build_path(request, "index") %}
{% set section = request.url.path.removeprefix(index_path).split("/")[0] %}
<a class="skip-link" href="#main">Skip to content</a>
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="{{ index_path }}">
      <img src="{{ build_path(request, 'assets', path='mark.svg') }}" alt="" width="40" height="40">
      <span><strong>Carrel</strong><small>{{ library_name }}</small></span>
    </a>
    <nav class="menu" aria-label="Back office">
      {{ menu_link(index_path, "layout-dashboard", "Overview", not section) }}
      {% for view in admin.views if view.category and view.is_accessible(request) %}
      {% if loop.changed(view.category) %}<span class="eyebrow">{{ view.category }}</span>{% endif %}
      {% set path = build_path(request, "list", identity=view.identity) if view.is_model else build_view_path(request, view.identity) %}
      {{ menu_link(path, view.icon, view.name, path.removeprefix(index_path).split("/")[0] == section) }}
      {% endfor %}
    </nav>
    <form class="account" method="post" action="{{ build_path(request, 'logout') }}">
      {{ forms.csrf(request) }}
      {{ ui.avatar(request.state.username) }}
      <strong class="text-truncate">{{ request.state.username }}</strong>
      <button class="btn btn-icon ms-auto" aria-label="Sign out" title="Sign out">{{ ui.icon("logout") }}</button>
    </form>
  </aside>

  <main id="main" class="workspace">
    <header class="heading">
      <div>
        <div class="eyebrow">{% block eyebrow %}{% endblock %}</div>
        <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
        <p class="heading-detail">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="btn-list">{% block actions %}{% endblock %}</div>
    </header>
    {% block tabs %}{% endblock %}
    <div id="connection-warning" hidden>
      {{ ui.notice("warning", "The server isn't answering", "This page may be out of date. It updates again once the connection is back.") }}
    </div>
    {# A poll must not take the notice that is meant for another tab's next page. #}
    {% block notices %}
    {% if "hx-request" not in request.headers %}
    {% for flash in get_flashed_messages(request) %}{{ ui.notice(flash.category, flash.title, flash.message) }}{% endfor %}
    {% endif %}
    {% endblock %}
    {% block content %}{% endblock %}
  </main>
</div>

<dialog id="confirmation" class="confirmation" aria-labelledby="confirmation-question">
  <form method="dialog">
    <h2 id="confirmation-question"></h2>
    <p id="confirmation-detail" class="text-secondary"></p>
    <div class="btn-list justify-content-end">
      <button class="btn" value="cancel" autofocus>Cancel</button>
      <button id="confirmation-accept" class="btn btn-danger" value="accept"></button>
    </div>
  </form>
</dialog>
{% endblock %}
