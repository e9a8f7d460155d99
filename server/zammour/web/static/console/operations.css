/* The tables and pages of jobs and drivers, and the settings. */

.panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  align-items: start;
  gap: 16px;
}

.panels > * {
  container-type: inline-size;
}

.tab-row {
  display: flex;
  align-self: start;
  max-inline-size: 100%;
}

.link-list {
  margin: -8px calc(-1 * var(--gap));
}

.link-list .list-item {
  padding-block: 7px;
}

.link-list .list-item-text > .secondary {
  white-space: normal;
}

.link-list span.list-item {
  background: none;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--gap);
}

.filters > * {
  flex: 1 1 140px;
}

.filters > :has([type="search"]) {
  flex: 100 1 260px;
}

.filters .input {
  min-block-size: var(--touch-target);
  /* With more padding, the two dates do not fit on one line at 360px. */
  padding: 0 10px;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: end;
  gap: 16px var(--gap);
}

.field-pair:has(.field-error) {
  align-items: start;
}

/* The link covers its whole row. */
tr:has(.row-link) {
  position: relative;
}

.table .row-link {
  display: grid;
  justify-items: start;
  text-decoration: none;
}

.row-link::after {
  content: "";
  position: absolute;
  inset: 0;
}

.row-link:hover strong {
  color: var(--color-brand-text);
}

.row-link .icon {
  color: var(--color-input-border);
  font-size: var(--font-size-caption);
}

.table th[aria-sort] {
  color: var(--color-text);
  font-weight: 600;
}

[aria-sort="ascending"] .icon {
  rotate: 180deg;
}

/* On a phone, each row becomes a block whose cells are labelled by their `data-label`. */
@media (width < 640px) {
  .tab-row {
    inline-size: 100%;
  }

  .table-stacked thead:not(:has(a)) {
    display: none;
  }

  .table-stacked tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 6px var(--gap);
    padding-block: 14px;
  }

  /* Headings that sort the table stay, as a row of pills. */
  .table-stacked thead tr {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .table-stacked th a {
    display: block;
    padding: 8px 10px;
    border-radius: var(--radius-pill);
    background: var(--color-panel);
  }

  /* Five or more numbers take three columns. */
  .table-stacked tr:has(> :nth-child(5 of td.numeric)) {
    grid-template-columns: repeat(3, auto);
  }

  .table-stacked td:nth-child(n + 5 of .numeric):last-child {
    grid-column: span 2;
  }

  .table-stacked tr + tr {
    border-block-start: 1px solid var(--color-border);
  }

  .table.table-stacked tr :is(th, td) {
    padding: 0;
    border: 0;
    text-align: start;
  }

  .table-stacked .badge {
    border-radius: var(--radius-input);
    white-space: normal;
  }

  .table-stacked td:first-child {
    grid-column: 1 / -1;
  }

  .table-stacked [data-label]::before {
    content: attr(data-label);
    display: block;
    color: var(--color-text-secondary);
    font-size: var(--font-size-caption);
  }
}

.details {
  display: grid;
  gap: 8px;
}

.details > div {
  display: flex;
  justify-content: space-between;
  gap: var(--gap);
}

.details dt {
  color: var(--color-text-secondary);
}

.details dd {
  flex: none;
  text-align: end;
}

.details-with-total > :last-child > * {
  color: inherit;
  font-weight: 700;
}

.rating {
  display: inline-flex;
  align-items: center;
  gap: 0.25em;
  white-space: nowrap;
}

.rating .icon {
  color: var(--color-warning);
  font-size: 0.75em;
}

.rating-bars {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 2px var(--gap);
}

.rating-bars progress {
  inline-size: 100%;
  block-size: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-panel);
  appearance: none;
}

.rating-bars ::-webkit-progress-bar {
  background: none;
}

.rating-bars ::-webkit-progress-value {
  background: var(--color-warning);
}

.rating-bars ::-moz-progress-bar {
  background: var(--color-warning);
}

.sample-fares {
  padding: 4px 16px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
  transition: opacity 0.2s 0.3s;
}

.sample-fares[aria-busy] {
  opacity: 0.4;
}

.changed-fare {
  font-weight: 700;
}

/* A message typed while the switch is off would not be saved. */
#pause:not(:has(:checked)) .field {
  display: none;
}

.points-credit {
  color: var(--color-success-text);
}

.checkbox [role="switch"] {
  inline-size: 44px;
  block-size: 26px;
  border-radius: var(--radius-pill);
  background: radial-gradient(circle, var(--color-white) 10px, transparent 11px) 0 / 26px no-repeat
    var(--color-input-border);
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

.checkbox [role="switch"]:checked {
  background-color: var(--color-brand);
  background-position: 100%;
}

[dir="rtl"] [role="switch"] {
  scale: -1 1;
}
