const BYTES_PER_MEGABYTE = 1_000_000;

/** Asks before a button with `data-confirm` submits its form. */
function confirmSubmission(event) {
  const button = event.target.closest('button[data-confirm]');
  if (!button) return;
  event.preventDefault();
  const dialog = document.getElementById('confirmation');
  document.getElementById('confirmation-question').textContent = button.dataset.confirm;
  document.getElementById('confirmation-detail').textContent = button.dataset.confirmDetail;
  document.getElementById('confirmation-accept').textContent = button.dataset.confirmLabel;
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue === 'accept') button.form.requestSubmit(button);
  };
  dialog.showModal();
}

/** Shows progress on a POST, and ignores a second submission until the next page loads. */
function markSubmissionPending(event) {
  const form = event.target;
  if (form.method !== 'post') return;
  if (form.ariaBusy) event.preventDefault();
  form.ariaBusy = 'true';
  event.submitter?.classList.add('btn-loading');
}

/** The Back button can restore a page as it was while a form was pending. */
function clearPendingSubmissions() {
  for (const form of document.forms) form.ariaBusy = null;
  for (const button of document.querySelectorAll('.btn-loading')) {
    button.classList.remove('btn-loading');
  }
}

/** Refuses an oversized file before any of it is sent. */
function checkFileSize({ target: input }) {
  const maxMegabytes = Number(input.dataset.maxMegabytes);
  const isTooLarge = input.files[0]?.size > maxMegabytes * BYTES_PER_MEGABYTE;
  const message = isTooLarge
    ? `This file is larger than ${maxMegabytes} MB. Compress it with gzip, or split it.`
    : '';
  input.setCustomValidity(message);
  document.getElementById('file-error').textContent = message;
}

function setUpSeatSelection(form) {
  const selectAll = document.getElementById('select-all-seats');
  const checkboxes = [...form.querySelectorAll('[name="seat"]')];

  function updateControls() {
    const selectedCount = checkboxes.filter((checkbox) => checkbox.checked).length;
    selectAll.checked = selectedCount === checkboxes.length;
    selectAll.indeterminate = selectedCount > 0 && !selectAll.checked;
    document.getElementById('selection-count').textContent = selectedCount;
  }

  selectAll.addEventListener('change', () => {
    for (const checkbox of checkboxes) checkbox.checked = selectAll.checked;
  });
  form.addEventListener('change', updateControls);
  updateControls();
}

function setConnectionWarning(isVisible) {
  document.getElementById('connection-warning').hidden = !isVisible;
}

document.addEventListener('click', confirmSubmission);
document.addEventListener('submit', markSubmissionPending);
window.addEventListener('pageshow', clearPendingSubmissions);
document.addEventListener('htmx:error', () => setConnectionWarning(true));
document.addEventListener('htmx:after:request', ({ detail }) =>
  setConnectionWarning(detail.ctx.response.status >= 500),
);
document.getElementById('file')?.addEventListener('change', checkFileSize);
// On a narrow screen the menu scrolls sideways.
document
  .querySelector('.menu [aria-current]')
  ?.scrollIntoView({ block: 'nearest', inline: 'center' });
// A scan then replaces the last search instead of adding to it.
document.querySelector('[type="search"]')?.select();
const seatForm = document.getElementById('select-all-seats')?.form;
if (seatForm) setUpSeatSelection(seatForm);
