.alert-bar {
  position: sticky;
  inset-block-start: 0;
  z-index: 3;
  grid-area: alerts;
}

.alert-banner,
.alert-outage {
  padding: 8px var(--gutter);
}

.alert-banner {
  background: var(--color-danger);
  color: var(--color-white);
}

.alert-banner strong {
  margin-inline-end: 6px;
}

.alert-banner p span {
  display: inline-block;
}

#alert-banner .button {
  flex: none;
  padding-inline: 16px;
  outline-color: var(--color-white);
  background: var(--color-white);
  color: var(--color-danger);
}

.top-bar [data-enable-sound] {
  margin-inline-start: auto;
}

/* The job is refreshed with the conversation, but is shown below the reply form. */
.alert-details {
  display: contents;
}

.alert-context {
  order: 1;
}

.position-card {
  padding: var(--gap) 16px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
}

[data-refresh-url]:not(:has(*)) {
  display: none;
}

.other-tickets a {
  padding-block: 10px;
  color: inherit;
  text-decoration: none;
}

.other-tickets li + li {
  border-block-start: 1px solid var(--color-border);
}
