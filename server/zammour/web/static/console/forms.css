.button {
  flex: none;
  white-space: nowrap;
}

.shell .button:where(:not(.button-primary, .button-danger)) {
  border: 1px solid var(--color-border);
  background: var(--color-surface);
}

.button[aria-busy="true"] {
  opacity: 0.6;
  cursor: progress;
}

.link-button {
  padding: 3px 0;
  border: 0;
  background: none;
  color: var(--color-brand-text);
  font-size: var(--font-size-secondary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.link-button:hover {
  text-decoration: underline;
}

.field {
  text-align: start;
}

.input {
  font-size: var(--font-size-input);
}

.input[aria-invalid="true"] {
  border-color: var(--color-danger-text);
  outline-color: var(--color-danger-text);
}

.field-error {
  color: var(--color-danger-text);
  font-size: var(--font-size-secondary);
}

fieldset.field {
  margin: 0;
  padding: 0;
  border: 0;
}

fieldset.field legend {
  margin-block-end: 8px;
  padding: 0;
}

select.input {
  grid-area: 2 / 1;
  color: inherit;
  font-family: inherit;
  line-height: inherit;
  appearance: none;
}

.field:has(select)::after {
  content: "";
  grid-area: 2 / 1;
  justify-self: end;
  inline-size: 44px;
  background: currentcolor;
  mask: url("../vendor/icons/chevron-down.svg") center / 16px no-repeat;
  pointer-events: none;
}

textarea.input {
  resize: vertical;
}

/* Numbers and Latin text run left to right, but still line up with their Arabic label. */
[dir="rtl"] input.input {
  text-align: right;
}

.checkboxes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 8px var(--gutter);
}

.checkbox {
  display: flex;
  gap: 10px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  inline-size: 20px;
  block-size: 20px;
  margin: 2px 0;
  accent-color: var(--color-brand-text);
}

.checkbox .secondary {
  display: block;
}

.chips {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(136px, 22%), 1fr));
  gap: 8px;
}

.chip {
  position: relative;
  isolation: isolate;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 9px 14px;
  border-radius: var(--radius-pill);
  background: var(--color-panel);
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.chip input {
  position: absolute;
  inset: 0;
  z-index: 1;
  inline-size: 100%;
  block-size: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.chip:has(:focus-visible) {
  outline: 2px solid var(--color-brand-text);
  outline-offset: 2px;
}

.chip:hover {
  color: var(--color-brand-text);
}

.chip:has(:checked) {
  background: var(--color-brand-fill);
  color: var(--color-brand-text);
  box-shadow: inset 0 0 0 1px;
}

.search {
  position: relative;
  flex: auto;
  inline-size: 340px;
}

.search .input {
  min-block-size: var(--touch-target);
  padding-block: 0;
  padding-inline: 18px 48px;
  border-radius: var(--radius-pill);
}

/* A phone number reverses the input's direction, but not the side of its button. */
[dir="rtl"] .search [data-phone-number] {
  padding-inline: 48px 18px;
}

.input::-webkit-search-cancel-button {
  display: none;
}

.search button {
  position: absolute;
  inset-block: 0;
  inset-inline-end: 0;
  inline-size: 48px;
  border: 0;
  background: none;
  cursor: pointer;
}

.inline-form {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: var(--gap);
}

@container (inline-size < 600px) {
  .inline-form {
    grid-template-columns: 1fr;
  }
}
