/* Filters, form fields, the scanner and the confirmation dialog. */

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.chips a {
  display: inline-flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 44px;
  padding: 0 1rem;
  border: 1.5px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
.chips a:hover {
  border-color: var(--primary);
}
.chips a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.field-hint {
  margin-top: 0.375rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.field-error:not(:empty) {
  margin-top: 0.375rem;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}
.search,
.scanner-row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.625rem;
}
.search > .ti,
.scanner-row > .ti {
  position: absolute;
  left: 1rem;
  color: var(--text-secondary);
  font-size: 1.375rem;
}
.search .form-control,
.scanner-row .form-control {
  min-width: 0;
  height: 54px;
  padding-left: 3rem;
  border-radius: 18px;
  font-size: 1rem;
}
.search .btn,
.scanner-row .btn {
  height: 54px;
  padding-inline: 1.5rem;
  border-radius: 18px;
}
.scanner-row .form-control {
  font-size: 1.25rem;
  font-weight: 700;
}

/* The result of a scan is read from a step away. */
.scan-result:not(:has(*)) {
  display: none;
}
.scan-result .notice {
  gap: 1rem;
  padding: 1.25rem 1.5rem;
  border-radius: 24px;
}
.scan-result .notice > .ti {
  font-size: 2.5rem;
}
.scan-result strong {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.3;
  letter-spacing: -0.02em;
}

/* Each kind of import shows only the options that apply to it. */
.for-catalog,
.for-loans {
  display: none;
}
:is(.options-of-catalog, .upload-form:has([value='catalog']:checked)) .for-catalog,
:is(.options-of-loans, .upload-form:has([value='loans']:checked)) .for-loans {
  display: block;
}

.confirmation {
  width: 440px;
  padding: 1.75rem;
  border: 1.5px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
}
.confirmation::backdrop {
  background: rgb(11 18 32 / 55%);
}
.confirmation p {
  margin: 0.5rem 0 1.5rem;
}

.uuid-field input {
  padding-inline: 0.625rem;
  font-size: 0.75rem;
}
