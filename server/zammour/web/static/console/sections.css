/* Applications */

.review-group {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 5fr);
  align-items: start;
  gap: 4px;
  padding: 10px;
}

.review-fields {
  position: sticky;
  inset-block-start: 0;
  display: grid;
  gap: 4px;
}

.review-fields h3 {
  grid-column: 1 / -1;
  padding: 10px 10px 0;
}

@container (inline-size < 600px) {
  .review-group {
    grid-template-columns: minmax(0, 1fr);
  }

  .review-fields {
    position: static;
  }
}

.review-photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(180px, 40%), 1fr));
  align-items: start;
  gap: 4px;
}

.review-photos > :first-child {
  grid-column: 1 / -1;
}

.review-item {
  padding: 10px;
  border-radius: var(--radius-card);
}

.review-item:has(.flag-toggle :checked, .tone-warning) {
  box-shadow: inset 0 0 0 1.5px var(--color-warning);
}

.review-photo,
.review-note,
.flag-note {
  display: grid;
  margin-block-start: 8px;
  border-radius: var(--radius-input);
}

.reference-photo {
  display: block;
  inline-size: 112px;
  aspect-ratio: 1;
  border-radius: var(--radius-input);
  object-fit: cover;
}

.review-photo img {
  display: block;
  inline-size: 100%;
  aspect-ratio: 4 / 3;
  border-radius: inherit;
  background: var(--color-panel);
  object-fit: contain;
  cursor: zoom-in;
}

.review-note {
  padding: 8px var(--gap);
  font-size: var(--font-size-secondary);
}

/* Keeps a focused control clear of the action bar. */
.review-item :is(input, textarea) {
  scroll-margin-block: 120px;
}

.flag-toggle {
  padding: 5px 10px;
  font-size: var(--font-size-caption);
}

/* A flag reveals its note, and replaces Approve with Request changes. */
.review-item:not(:has(.flag-toggle :checked)) .flag-note,
.detail-pane:not(:has(.flag-toggle :checked)) .request-changes,
.detail-pane:has(.flag-toggle :checked) [data-dialog="approve"] {
  display: none;
}

.swatch {
  inline-size: 16px;
  stroke: var(--color-input-border);
  vertical-align: -2px;
}

/* Tickets and rides */

.message {
  align-self: flex-start;
  max-inline-size: 80%;
  padding: var(--gap) 16px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
}

.message p {
  white-space: pre-wrap;
}

.message-reply {
  align-self: flex-end;
  background: var(--color-brand-fill);
}

.route div {
  position: relative;
  padding-block: 4px;
  padding-inline-start: 56px;
}

.route div::before {
  content: "";
  position: absolute;
  inset-block-start: 18px;
  inset-inline-start: 13px;
  padding: 4px;
  border: 4px solid var(--color-text);
  border-radius: 4px;
}

.route div:first-child::before {
  border-color: var(--color-brand);
  border-radius: 50%;
}

.route div:first-child::after {
  content: "";
  position: absolute;
  inset-block: 38px -14px;
  inset-inline-start: 20px;
  border-inline-start: 2px dotted var(--color-input-border);
}

.fare {
  align-self: start;
  padding: var(--gap) 16px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
}

.driver-details {
  display: grid;
  gap: 4px;
  padding-block-start: 4px;
  padding-inline-start: 56px;
}

.timeline {
  padding-block-start: var(--gap);
  border-block-start: 1px solid var(--color-border);
  font-size: var(--font-size-secondary);
}

.timeline li {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 4px;
}

.timeline li::before {
  content: "";
  padding: 2px;
  border: 3px solid var(--color-input-border);
  border-radius: 50%;
}

/* Stores and gifts */

/* MapLibre's zoom buttons have fixed colours. */
@media (prefers-color-scheme: dark) {
  .maplibregl-ctrl-group {
    filter: invert(0.82);
  }
}

.store-map {
  --sheet-overlap: 0px;

  min-block-size: 360px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
}

.gift-picture {
  --tile-size: 100px;

  border-radius: var(--radius-card);
  font-size: var(--font-size-title);
}

.gift-picture img {
  inline-size: 100%;
  block-size: 100%;
}
