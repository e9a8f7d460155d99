.page {
  --sheet-overlap: 28px;

  display: flex;
  flex-direction: column;
  position: fixed;
  inset: 0;
}

/* Removed after the load event, so that the fonts do not delay a usable page. */
.system-fonts {
  font-family: system-ui, sans-serif;
}

.page-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px var(--gutter);
}

.page .notice {
  font-size: var(--font-size-secondary);
}

.page-banner {
  justify-content: center;
  border-radius: 0;
  background: var(--color-warning-fill);
  color: var(--color-warning-text);
}

.page-content {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-block-size: 0;
}

.map-area {
  position: relative;
  flex: 1 0 min(200px, 27vh);
  overflow: hidden;
  background: var(--color-panel);
}

.map-area .illustration {
  position: absolute;
  inset: 0 0 var(--sheet-overlap);
  inline-size: auto;
  block-size: min(100% - 52px, 72vw, 400px);
  margin: auto;
}

.sheet {
  position: relative;
  padding: var(--gutter) var(--gutter) max(var(--gutter), env(safe-area-inset-bottom));
  overflow-y: auto;
  border-radius: var(--sheet-overlap) var(--sheet-overlap) 0 0;
  margin-block-start: calc(-1 * var(--sheet-overlap));
  outline-offset: -2px;
  background: var(--color-surface);
  box-shadow: var(--shadow-raised);
}

@media (max-width: 639px) {
  /* Cover the map during a search, so that the results fit above the keyboard. */
  [data-view="search"] .sheet {
    --sheet-overlap: 0px;

    position: absolute;
    inset: 0;
    box-shadow: none;
  }
}

@media (min-width: 640px) {
  .page {
    --sheet-overlap: 0px;
  }

  .page-header {
    padding: var(--gap) 28px;
    border-block-end: 1px solid var(--color-border);
  }

  .page-content {
    flex-direction: row-reverse;
    overflow: hidden;
  }

  .sheet {
    inline-size: min(440px, 55%);
    padding: 28px;
  }

  .sheet.stack,
  .sheet .stack {
    gap: var(--gutter);
  }

  .map-area .illustration {
    block-size: min(100% - 52px, 34vw, 400px);
  }
}

/* An error or an order's outcome needs no map, and fills the page. */
.map-area:has(+ .sheet #panel .outcome) {
  visibility: hidden;
}

.sheet:is(:first-child, :has(#panel .outcome)) {
  --sheet-overlap: 0px;

  position: absolute;
  inset: 0;
  margin-inline: auto;
  box-shadow: none;
}

#panel:has(.outcome) {
  flex-grow: 1;
}
