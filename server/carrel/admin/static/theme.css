/* Carrel's colors and type, as in the app, and their mapping onto Tabler's variables. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../fonts/Inter[opsz,wght].ttf');
}

:root,
:root[data-bs-theme] {
  --background: light-dark(#f4f6fb, #0b1220);
  --wash: light-dark(#dff0ee, #0e2633);
  --surface: light-dark(#fff, #131c30);
  --raised: light-dark(#eef2f7, #1b263c);
  --border: light-dark(#e2e8f0, #243049);
  --control-border: light-dark(#cbd5e1, #3a4a6b);
  --text: light-dark(#0f172a, #e5e7eb);
  --text-secondary: light-dark(#475569, #a8b5c8);
  --primary: light-dark(#0f766e, #22d3ee);
  --on-primary: light-dark(#fff, #06222b);
  --primary-tint: light-dark(#d9f3ee, #10384a);
  --danger: light-dark(#b91c1c, #f87171);
  --warning: light-dark(#b45309, #fbbf24);
  --warning-tint: light-dark(#fef3c7, #3a2c0d);
  --gradient-seats: linear-gradient(135deg, #0f766e, #134e4a);
  --gradient-loans: linear-gradient(135deg, #2563eb, #1e40af);
  --gradient-holds: linear-gradient(135deg, #7c3aed, #5b21b6);
  --gradient-overdue: linear-gradient(135deg, #dc2626, #991b1b);
  --gradient-none: linear-gradient(135deg, #64748b, #334155);

  --tblr-body-font-family: Inter, system-ui, sans-serif;
  --tblr-body-bg: var(--background);
  --tblr-body-color: var(--text);
  --tblr-bg-surface: var(--surface);
  --tblr-bg-forms: var(--surface);
  --tblr-border-color: var(--border);
  --tblr-border-color-translucent: var(--border);
  --tblr-border-radius: 12px;
  --tblr-secondary: var(--text-secondary);
  --tblr-primary: var(--primary);
  --tblr-primary-fg: var(--on-primary);
  --tblr-primary-darken: color-mix(in srgb, var(--primary) 85%, black);
  --tblr-primary-rgb: 15, 118, 110;
  --tblr-danger: var(--danger);
  --tblr-danger-fg: var(--on-primary);
  --tblr-danger-darken: color-mix(in srgb, var(--danger) 85%, black);
  --tblr-link-color: var(--primary);
  --tblr-link-hover-color: var(--primary);
}

.tone-primary {
  --tone: var(--primary);
  --tint: var(--primary-tint);
}
.tone-success {
  --tone: light-dark(#15803d, #4ade80);
  --tint: light-dark(#dcfce7, #12331f);
}
.tone-warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}
.tone-danger {
  --tone: var(--danger);
  --tint: light-dark(#fee2e2, #3b1a22);
}
.tone-info {
  --tone: light-dark(#0369a1, #38bdf8);
  --tint: light-dark(#e0f2fe, #0f2d44);
}
.tone-neutral {
  --tone: var(--text-secondary);
  --tint: var(--raised);
}

:root {
  margin: 0;
}
body {
  font-weight: 500;
  font-feature-settings: normal;
}
h1,
h2,
h3 {
  margin: 0;
  color: inherit;
  font-weight: 800;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}
strong,
b {
  font-weight: 700;
}
small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}
small b {
  color: var(--text);
  font-weight: 600;
}
.text-secondary {
  color: var(--text-secondary) !important;
}
:focus-visible,
.btn:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.btn {
  --tblr-btn-border-radius: 14px;
  gap: 0.5rem;
  min-height: 44px;
  font-weight: 700;
  box-shadow: none;
}
.btn:not(.btn-primary, .btn-danger, .btn-outline-danger) {
  border-color: var(--control-border);
}
.btn-icon {
  flex: none;
  width: 44px;
}
.btn .ti {
  font-size: 1.15rem;
}
.btn-lg {
  min-height: 52px;
}
.btn-loading::after {
  color: var(--tblr-btn-color);
}

.form-label {
  margin-bottom: 0.375rem;
  font-size: 0.8125rem;
  font-weight: 700;
}
.form-control,
.form-select {
  min-height: 44px;
  border: 1.5px solid var(--control-border);
  font-weight: 500;
  box-shadow: none;
}
.form-control:focus,
.form-select:focus {
  border-color: var(--primary);
  outline: 0;
  box-shadow: 0 0 0 3px var(--primary-tint);
}
.form-control::placeholder {
  color: light-dark(#64748b, #8b9ab1);
}
.form-control[readonly] {
  background: var(--raised);
}
.form-control::file-selector-button {
  height: 42px;
  background: var(--raised);
  font-weight: 700;
}
.form-check-input[type='checkbox'] {
  border-color: var(--control-border);
  border-radius: 6px;
}

.table {
  margin: 0;
}
.table > :not(caption) > * > * {
  padding: 0.625rem 1.25rem;
  background: none;
}
.table thead th {
  background: none;
  color: var(--text-secondary);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  padding-block: 0.875rem;
}
.table thead a {
  color: inherit;
}
.table tbody tr:last-child td {
  border-bottom: 0;
}
.table tr[aria-current] {
  background: color-mix(in srgb, var(--primary-tint) 55%, transparent);
}
.table .group-row {
  background: var(--raised);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.table-responsive {
  position: relative;
}
