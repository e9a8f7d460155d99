.badge {
  display: inline-block;
  flex: none;
  padding: 2px 10px;
  border-radius: var(--radius-pill);
  font-size: var(--font-size-caption);
  font-weight: 600;
  white-space: nowrap;
}

.count {
  min-inline-size: 24px;
  padding-inline: 7px;
  background: var(--color-text);
  color: var(--color-surface);
  text-align: center;
}

.count:empty {
  display: none;
}

[data-urgent] [data-count="tickets"] {
  background: var(--color-danger);
}

img {
  object-fit: cover;
}

.plate {
  margin: 2px;
}

:is(.dialog, .standalone) p {
  text-wrap: pretty;
}

.phone-link {
  color: inherit;
}

.tabs {
  display: flex;
  padding: 4px;
  border-radius: var(--radius-pill);
  background: var(--color-panel);
}

.tabs a {
  flex: auto;
  padding: 9px 6px;
  border-radius: var(--radius-pill);
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a:is(:hover, [aria-current]) {
  color: var(--color-orange-text);
}

.tabs a[aria-current] {
  background: var(--color-surface);
  box-shadow: 0 0 0 1px var(--color-border);
}

.pager {
  display: flex;
  justify-content: center;
  gap: var(--gap);
  padding-block: var(--gap);
}

.pager .button {
  border: 1px solid var(--color-border);
  background: var(--color-surface);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto;
  text-align: center;
}

.empty-state .artwork {
  margin-block-end: var(--gap);
}

.facts {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 16px var(--gutter);
}

.facts dd {
  font-weight: 600;
}

.table-card {
  padding-block: 4px;
}

.table {
  --tile-size: 36px;

  inline-size: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding-block: var(--gap);
  padding-inline-end: 16px;
  text-align: start;
}

.table th {
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.table td {
  border-block-start: 1px solid var(--color-border);
  overflow-wrap: break-word;
}

.table a {
  color: inherit;
}

:is(.table a, strong a, .phone-link):not(:hover) {
  text-decoration: none;
}
