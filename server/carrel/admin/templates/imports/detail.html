{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/imports.html" as imports %}

{% macro run_button(mode, label, style="") %}
{% if can_run %}
<form method="post" action="{{ build_view_path(request, 'run_upload', upload_id=upload.id) }}">
  {{ forms.csrf(request) }}<button id="run-button" class="btn {{ style }}" name="mode" value="{{ mode }}">{{ label }}</button>
</form>
{% endif %}
{% endmacro %}

{% block title %}{{ upload.file_name }}{% endblock %}
{% block eyebrow %}{{ ui.back_link(build_view_path(request, "show_uploads"), "Imports") }}{% endblock %}
{% block subtitle %}{{ upload.kind | capitalize }} · {{ upload.size_bytes | filesizeformat }} · uploaded {{ upload.created_at | instant }} by {{ upload.username }}{% endblock %}

{% block content %}
{% set mode = "preview" if is_preview else "import" %}
{% set page_path = build_view_path(request, "show_upload", upload_id=upload.id) %}
{% set is_pending = state in ("queued", "delayed", "running", "interrupted") %}
{# Only a pending run polls, and the swap replaces the element, which ends the polling. #}
<div id="run" class="stack" {% if is_pending %}hx-get="{{ page_path }}" hx-trigger="every {{ '1s' if state in ('queued', 'running') else '5s' }}" hx-select="#run" hx-swap="outerHTML"{% endif %}>
  {% if state == "delayed" %}
  {% call ui.notice("warning", "The worker hasn't started on this yet", "It may be busy with another file. If it isn't, ask IT to check that it is running.") %}{{ run_button(mode, "Queue it again") }}{% endcall %}
  {% elif state == "interrupted" %}
  {% call ui.notice("danger", "The worker stopped during the " ~ mode, "It is safe to run the file again: what is already in Carrel is not added twice.") %}{{ run_button(mode, "Run it again") }}{% endcall %}
  {% elif state == "failed" %}
  {% call ui.notice("danger", "The " ~ mode ~ " failed", upload.failure) %}{{ run_button(mode, "Run it again") }}{% endcall %}
  {% elif state == "rejected" %}
  {% call ui.notice("danger", "This file can't be imported" if result.error_count else "This file has no rows to import", "Nothing has changed. Correct the file and upload it again.") %}
  <a class="btn" href="{{ build_view_path(request, 'show_uploads') }}?kind={{ upload.kind }}">Upload another file</a>
  {% endcall %}
  {% elif state == "ready" %}
  {% set skipped = "The import leaves out the records listed under Errors." if result.error_count else "Check the numbers, then import the file." %}
  {% call ui.notice("primary", "Preview: nothing has changed yet", skipped if can_run else "The file is no longer on the server. Upload it again to import it.", "eye") %}{{ run_button("import", "Import this file", "btn-primary") }}{% endcall %}
  {% elif state == "imported" %}
  {{ ui.notice("warning" if result.error_count else "success", "Imported, except for the errors below" if result.error_count else "Imported", "The changes apply at once.") }}
  {% endif %}

  {% if state in ("queued", "delayed", "running") %}
  <section class="panel stack">
    <div class="section-title m-0">
      <h2>{% if state != "running" %}Waiting to start{% elif is_preview %}Checking the file{% else %}Importing{% endif %}</h2>
      <strong>{{ (upload.progress * 100) | int }}%</strong>
    </div>
    {{ ui.bar(upload.progress, "primary", "Progress") }}
    <div class="field-hint m-0">You can leave this page and find the file under Imports later.</div>
  </section>
  {% endif %}

  {% if result %}
  {% if state != "rejected" %}
  <div class="columns columns-auto">
    {% for name, counts in result.counts.items() %}
    <section class="panel" aria-label="{{ name | capitalize }}">
      <h2 class="panel-title">{{ name | capitalize }}</h2>
      <dl class="facts facts-large">
        <div><dt>{{ "To add" if is_preview else "Added" }}</dt><dd>{{ counts.created | number }}</dd></div>
        <div><dt>{{ "To update" if is_preview else "Updated" }}</dt><dd>{{ counts.updated | number }}</dd></div>
        <div><dt>Unchanged</dt><dd>{{ counts.unchanged | number }}</dd></div>
      </dl>
    </section>
    {% endfor %}
  </div>
  {% endif %}
  {{ imports.issues("Errors", "danger", result.errors, result.error_count, result.position_label) }}
  {{ imports.issues("Warnings", "warning", result.warnings, result.warning_count, result.position_label) }}
  {% if can_run %}
  <form class="panel stack options-of-{{ upload.kind }}" method="post" action="{{ build_view_path(request, 'repeat_preview', upload_id=upload.id) }}">
    {{ forms.csrf(request) }}
    <h2 class="panel-title m-0">Read the file differently</h2>
    <div class="columns columns-even">{{ imports.option_fields(form) }}</div>
    <div><button class="btn">Preview again</button></div>
  </form>
  {% endif %}
  {% endif %}
</div>
{% endblock %}
