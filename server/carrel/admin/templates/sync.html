{% import "macros/ui.html" as ui %}
{% set state = mirror and mirror.state %}
<section class="panel stack" aria-labelledby="sync-title">
  <div class="section-title m-0">
    <h2 id="sync-title" class="panel-title m-0">Koha catalog sync</h2>
    {% if not state %}{{ ui.badge("neutral", "Not run yet") }}
    {% elif state.last_error %}{{ ui.badge("danger", "Failing") }}
    {% elif is_mirror_stalled %}{{ ui.badge("warning", "Not running") }}
    {% elif state.full_pass_cursor is not none or mirror.queued_count or not state.last_success_at %}{{ ui.badge("info", "Catching up") }}
    {% else %}{{ ui.badge("success", "Up to date") }}{% endif %}
  </div>
  {% if state %}
  {% if state.last_error %}{{ ui.notice("danger", "The last sync failed", state.last_error) }}
  {% elif is_mirror_stalled %}{{ ui.notice("warning", "No sync has started for an hour", "Ask IT to check that the worker is running.") }}{% endif %}
  <dl class="facts">
    <div><dt>Last successful sync</dt><dd>{{ (state.last_success_at | instant if state.last_success_at else "never") | sentence }}</dd></div>
    <div><dt>Last attempt</dt><dd>{{ (state.last_run_at | instant if state.last_run_at else "never") | sentence }}</dd></div>
    <div><dt>Changed records waiting</dt><dd>{{ mirror.queued_count | number }}</dd></div>
    <div><dt>Last full pass</dt><dd>{{ (state.full_pass_finished_at | instant if state.full_pass_finished_at else "not finished yet") | sentence }}</dd></div>
  </dl>
  {% if mirror.unreadable_ids %}
  {{ ui.notice("warning", "Some records can't be read. Open and save them in Koha", "Record numbers: " ~ mirror.unreadable_ids | join(", ")) }}
  {% endif %}
  {% else %}
  <p class="text-secondary m-0">The worker starts the first sync within a few minutes.</p>
  {% endif %}
  <div class="field-hint m-0">Check-out, check-in and the hold shelf are in Koha.</div>
</section>
