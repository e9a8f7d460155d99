body {
  background: var(--color-panel);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--gap);
}

.spread {
  justify-content: space-between;
}

.end {
  justify-content: flex-end;
}

.fill {
  flex: 1;
  min-inline-size: 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px var(--gutter);
}

@container (inline-size < 600px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

.divided {
  padding-block-start: 16px;
  border-block-start: 1px solid var(--color-border);
}

.unbroken {
  white-space: nowrap;
}

.standalone {
  display: grid;
  grid-template-rows: auto 1fr;
  gap: var(--gutter);
  min-block-size: 100dvh;
  padding: var(--gutter);
}

.standalone .language-toggle {
  background: var(--color-surface);
}

.standalone-card {
  place-self: center;
  inline-size: min(100%, 440px);
  padding: 36px;
  border-radius: var(--radius-dialog);
  background: var(--color-surface);
  box-shadow: var(--shadow-raised);
  text-align: center;
}

.standalone-card :is(.illustration, .artwork) {
  align-self: center;
}

.shell {
  --button-height: var(--touch-target);
  --font-size-button: var(--font-size-body);

  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-inline-size: 1100px;
  block-size: 100dvh;
}

.sidebar,
.list-pane {
  display: flex;
  flex-direction: column;
  min-block-size: 0;
  border-inline-end: 1px solid var(--color-border);
  background: var(--color-surface);
}

.sidebar {
  gap: var(--gutter);
  padding: 24px var(--gap) var(--gutter);
  overflow-y: auto;
}

.sidebar .brand,
.sidebar-footer {
  padding-inline: 8px;
}

.sidebar-link,
.list-item {
  display: flex;
  align-items: center;
  gap: var(--gap);
  margin-block-end: 2px;
  border-radius: var(--radius-card);
  color: inherit;
  text-decoration: none;
}

:is(.sidebar-link, .list-item):hover {
  background: var(--color-panel);
}

:is(.sidebar-link, .list-item)[aria-current] {
  background: var(--color-selected);
}

[aria-current] > :is(.icon-tile, .avatar) {
  background: var(--gradient-brand);
  color: var(--color-text);
}

.sidebar-link {
  --tile-size: 34px;

  gap: 10px;
  padding: 7px 8px;
}

.sidebar-link[aria-current] {
  font-weight: 600;
}

.sidebar-footer {
  display: grid;
  gap: 16px;
  margin-block-start: auto;
}

.list-detail {
  display: grid;
  grid-template-columns: clamp(330px, 26vw, 420px) minmax(0, 1fr);
  min-block-size: 0;
}

.list-header {
  padding: var(--gutter) var(--gutter) var(--gap);
}

.list-header > .row {
  min-block-size: var(--touch-target);
}

.list-header .button {
  padding-inline: 14px 18px;
}

.list-body {
  padding: 4px 8px var(--gap);
  overflow-y: auto;
}

.list-item {
  padding: var(--gap);
}

.list-item-text {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  justify-items: start;
}

.list-item-text > .secondary {
  max-inline-size: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.list-item-status {
  display: grid;
  flex: none;
  justify-items: end;
  gap: 2px;
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
}

.list-empty {
  padding: 32px;
  text-align: center;
}

.detail-pane {
  container-type: inline-size;
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding-block: 24px;
  padding-inline: max(24px, calc((100vw - 1700px) / 2));
  overflow-y: auto;
}

/* Extends over the detail pane's padding. */
.action-bar {
  position: sticky;
  inset-block-end: -24px;
  display: flex;
  align-items: center;
  gap: 16px;
  margin: auto -24px -24px;
  padding: 14px 24px;
  border-block-start: 1px solid var(--color-border);
  background: var(--color-surface);
}
