{% extends "base.html" %}
{% import "macros/ui.html" as ui %}
{% set titles = {403: "That isn't available", 404: "Page not found", 500: "Something went wrong", 503: "Carrel is unavailable"} %}
{% set title = titles.get(status_code, "That didn't work") %}
{% block title %}{{ title }}{% endblock %}
{% block body %}
<main class="splash">
  <img src="{{ build_path(request, 'assets', path='mark.svg') }}" alt="" width="72" height="72">
  <h1>Carrel</h1>
  <p>Error {{ status_code }}</p>
  <div class="panel">
    {% call ui.empty("map-question" if status_code == 404 else "alert-circle", title, message or "The link may be old or incomplete.") %}
    <a class="btn btn-primary" href="{{ build_path(request, 'index') }}">Go to the overview</a>
    {% endcall %}
  </div>
</main>
{% endblock %}
