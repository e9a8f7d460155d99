.list-detail {
  display: flex;
  align-items: start;
  gap: var(--gutter);
}

.list-pane {
  position: sticky;
  inset-block-start: 24px;
  flex: none;
  inline-size: clamp(320px, 25vw, 420px);
  /* The page header and the page's padding take 108px. */
  max-block-size: calc(100dvh - 108px);
  padding: 6px;
  overflow-y: auto;
}

.list-pane li + li::before {
  content: "";
  display: block;
  margin: 2px var(--gap);
  border-block-start: 1px solid var(--color-border);
}

.list-item {
  display: flex;
  align-items: center;
  gap: var(--gap);
  padding: 10px var(--gap);
  border-radius: var(--radius-input);
  color: inherit;
  text-decoration: none;
}

.list-item:hover {
  background: var(--color-panel);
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

.detail-pane {
  container-type: inline-size;
  flex: 1;
}

.detail-pane h2 {
  font-size: var(--font-size-heading);
}

.action-bar {
  position: sticky;
  inset-block-end: 0;
  padding: var(--gap);
  box-shadow: var(--shadow-raised);
}

@container (inline-size < 600px) {
  .action-bar > .fill {
    display: none;
  }

  .action-bar > .button {
    flex: auto;
    padding-inline: var(--gap);
  }
}

@media (width >= 1100px) {
  .back-link {
    display: none;
  }

  .list-item[aria-current] {
    background: var(--color-brand-fill);
  }

  .list-item[aria-current] .tone-neutral {
    background: var(--color-surface);
  }
}

/* One pane at a time. Only an item's page has a back link. */
@media (width < 1100px) {
  .page:has(.back-link) :is(.list-pane, .page-actions),
  .page:not(:has(.back-link)) .detail-pane {
    display: none;
  }

  .list-pane {
    position: static;
    inline-size: 100%;
    max-block-size: none;
  }
}
