.tone-brand {
  background: var(--color-selected);
  color: var(--color-orange-text);
}

.tone-neutral {
  background: var(--color-border);
  color: var(--color-text-secondary);
}

.tone-success {
  background: var(--color-success-fill);
  color: var(--color-success-text);
}

.tone-warning {
  background: var(--color-warning-fill);
  color: var(--color-warning-text);
}

.tone-danger {
  background: var(--color-danger-fill);
  color: var(--color-danger-text);
}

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

.avatar,
.icon-tile {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  inline-size: var(--tile-size, 42px);
  block-size: var(--tile-size, 42px);
  overflow: hidden;
  border-radius: var(--radius-input);
  font-weight: 700;
}

.avatar {
  border-radius: 50%;
}

.icon-tile img {
  inline-size: 100%;
  block-size: 100%;
  object-fit: cover;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: var(--gap) 16px;
  border-radius: var(--radius-card);
  text-align: start;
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

.tabs a:is(:hover, [aria-current="true"]) {
  color: var(--color-orange-text);
}

.tabs a[aria-current="true"] {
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

.empty-state .illustration {
  margin-block-end: var(--gap);
}

.facts {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 16px var(--gutter);
}

.table-card {
  padding-block: 4px;
}

.table {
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

:is(.table, strong) a:not(:hover) {
  text-decoration: none;
}

.dialog {
  inline-size: 440px;
  padding: 28px;
  border: 0;
  border-radius: var(--radius-dialog);
  color: inherit;
  text-align: center;
}

.dialog::backdrop {
  background: var(--color-backdrop);
}

.dialog-icon {
  display: flex;
  align-self: center;
  padding: 16px;
  border-radius: 50%;
  font-size: var(--font-size-title);
}

.dialog-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--gap);
  margin-block-start: 4px;
}
