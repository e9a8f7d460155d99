.card {
  padding: var(--gutter);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.tone-brand {
  background: var(--color-brand-fill);
  color: var(--color-brand-text);
}

.tone-success {
  background: var(--color-success-fill);
  color: var(--color-success-text);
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
  text-align: center;
}

.count:empty {
  display: none;
}

[data-urgent] [data-count="tickets"] {
  background: var(--color-danger);
  color: var(--color-white);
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
  flex: auto;
  padding: 4px;
  overflow: auto hidden;
  border-radius: var(--radius-pill);
  background: var(--color-border);
}

.tabs a {
  flex: auto;
  padding: 8px clamp(6px, 1.2vw, 16px);
  border-radius: var(--radius-pill);
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a:is(:hover, [aria-current]) {
  color: var(--color-text);
}

.tabs a[aria-current] {
  background: var(--color-thumb);
  box-shadow: var(--shadow-control);
}

/* Five tabs take two rows. */
@media (width < 440px) {
  .tabs:has(:nth-child(5)) {
    flex-wrap: wrap;
    border-radius: 22px;
  }

  .tabs:has(:nth-child(5)) a {
    flex-basis: 30%;
  }
}

.pager {
  display: flex;
  justify-content: center;
  gap: var(--gap);
  padding-block: var(--gap);
}

.empty-state {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 6px;
  padding-block: 48px;
  text-align: center;
}

.artwork {
  background: url("../arch.svg") center / contain no-repeat;
}

.empty-state .artwork {
  margin-block-end: var(--gap);
}

.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.stat {
  flex: 1 140px;
  padding-block: 16px;
}

.stat .title {
  white-space: nowrap;
}

.table-card {
  padding-block: 4px;
  overflow: auto hidden;
}

.table {
  --tile-size: 36px;

  inline-size: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding: 10px 0;
  text-align: start;
  overflow-wrap: break-word;
}

.table :is(th, td):not(:last-child) {
  padding-inline-end: 16px;
}

/* A number's units are at its right end in Arabic too. */
.table .numeric {
  text-align: right;
  white-space: nowrap;
}

.table caption {
  padding-block-start: 16px;
  text-align: start;
}

.table th {
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  font-weight: 400;
}

.table td {
  border-block-start: 1px solid var(--color-border);
}

.table a {
  color: inherit;
}

:is(.table a, .stat a, strong a, .phone-link):not(:hover) {
  text-decoration: none;
}
