{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/imports.html" as imports %}
{% block title %}Imports{% endblock %}
{% block eyebrow %}Records{% endblock %}
{% block subtitle %}You see a preview first. Nothing changes until you confirm it.{% endblock %}
{% block content %}
<div class="columns columns-even">
  <form class="panel stack upload-form" method="post" enctype="multipart/form-data" action="{{ build_view_path(request, 'upload_file') }}">
    {{ forms.csrf(request) }}
    <h2 class="panel-title m-0">Upload a file</h2>
    {{ forms.field(form.kind) }}
    <div>
      <label class="form-label" for="file">File</label>
      <input id="file" name="file" class="form-control" type="file" data-max-megabytes="{{ max_megabytes }}" aria-describedby="file-error file-hint" required>
      <div id="file-error" class="field-error" role="alert"></div>
      <div id="file-hint" class="field-hint">CSV, or for the catalog also MARC 21 or MARCXML. Up to {{ max_megabytes | number }} MB, and it may be compressed with gzip.</div>
    </div>
    {{ imports.option_fields(form) }}
    <button class="btn btn-primary">{{ ui.icon("upload") }}Upload and preview</button>
  </form>

  <section class="panel">
    <h2 class="panel-title">CSV templates</h2>
    {% for kind, csv_kind in csv_kinds.items() %}
    <div class="entry">
      <div>
        <strong>{{ kind | capitalize }}</strong>
        <small>{% for name, field in csv_kind.row_class.model_fields.items() %}{% if field.is_required() %}<b>{{ name }}</b>{% else %}{{ name }}{% endif %}{{ ", " if not loop.last }}{% endfor %}</small>
      </div>
      <a class="btn btn-icon" href="{{ build_view_path(request, 'download_template', kind=kind) }}" aria-label="Download the {{ kind }} template" title="Download">{{ ui.icon("download") }}</a>
    </div>
    {% endfor %}
    <div class="field-hint">Columns in bold are required. Import rooms before their seats and beacons, and the catalog before loans.</div>
  </section>
</div>

<section class="panel">
  <h2 class="panel-title">Latest files</h2>
  {% for upload, state in uploads %}
  <div class="entry">
    <div class="identity">
      <span class="tile-icon tone-neutral">{{ ui.icon("file-text") }}</span>
      <div><a href="{{ build_view_path(request, 'show_upload', upload_id=upload.id) }}">{{ upload.file_name }}</a><small>{{ upload.kind | capitalize }} · {{ upload.username }} · {{ upload.created_at | instant }}</small></div>
    </div>
    {{ imports.state_badge(state) }}
  </div>
  {% else %}
  {{ ui.empty("file-import", "No files yet", "Download a template, fill it in and upload it.") }}
  {% endfor %}
</section>
{% endblock %}
