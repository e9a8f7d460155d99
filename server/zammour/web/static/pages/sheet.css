.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
}

.stack > * {
  flex-shrink: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--gap);
}

.row-text {
  display: grid;
  flex: 1;
}

h2,
.heading {
  font-weight: 700;
  line-height: 1.4;
}

/* Arabic diacritics would touch the line above. */
:is(h2, .heading):lang(ar) {
  line-height: 1.65;
}

.card {
  padding: var(--gap) 14px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
}

.input {
  font-size: var(--font-size-input);
  resize: none;
  field-sizing: content;
}

.input::-webkit-search-cancel-button {
  filter: grayscale(1);
}

/* Above the search field, an alert would move it while the customer types. */
[data-view="search"] [data-alert] {
  order: 1;
}

.button-row {
  display: flex;
  gap: var(--gap);
}

.button-row .button {
  flex: auto;
}

.button-row .button-primary {
  flex-grow: 6;
}

.sticky-actions {
  position: sticky;
  inset-block-end: 0;
  background: var(--color-surface);
  box-shadow:
    0 var(--gap) 0 var(--gutter) var(--color-surface),
    0 var(--button-height) 0 var(--gutter) var(--color-surface);
}

/* Accept appears where Deliver here was, and must not receive the second tap of a double tap. */
#acceptance-form .sticky-actions {
  animation: ignore-taps 0.6s;
}

/* Its children are laid out by the sheet, so that they can fill it or stick to its bottom. */
.contents {
  display: contents;
}

.button-compact {
  min-block-size: var(--touch-target);
  padding-inline: var(--gap);
  font-size: var(--font-size-body);
}

.button-link {
  margin-block: -6px;
  padding-inline: 4px;
  background: none;
  color: var(--color-brand-text);
  white-space: nowrap;
}

[aria-busy] > .icon {
  display: none;
}

button[aria-busy]::before,
ul[aria-busy]:empty::before {
  content: "";
  display: block;
  inline-size: 1.1em;
  block-size: 1.1em;
  border: 2px solid;
  border-inline-end-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

ul[aria-busy]::before {
  margin: var(--gutter) auto;
}

.place {
  inline-size: 100%;
  padding: 10px 0;
  border: 0;
  border-block-end: 1px solid var(--color-border);
  background: none;
  text-align: start;
  cursor: pointer;
}

.place:active {
  background: var(--color-panel);
}

.address > .icon {
  font-size: var(--font-size-heading);
}

/* A second line would resize the map under the pin. */
#pin-address {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A short screen needs the height for the map and the note. */
@media (max-height: 700px) {
  .store-heading {
    margin-block-end: -4px;
  }

  .store-heading .icon-tile {
    display: none;
  }

  .store-heading h1 {
    display: block;
    font-size: var(--font-size-body);
  }
}

@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
