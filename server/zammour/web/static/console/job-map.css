.job-map {
  --sheet-overlap: 0px;

  position: relative;
  min-block-size: 360px;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-panel);
}

.job-map .map {
  position: absolute;
  inset: 0;
}

.map-legend {
  position: absolute;
  inset-block-start: var(--gap);
  inset-inline-start: var(--gap);
  display: flex;
  gap: 16px;
  padding: 8px 14px;
  border-radius: var(--radius-pill);
  background: var(--color-floating);
  box-shadow: var(--shadow-control);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.map-legend li::before {
  content: "";
  display: inline-block;
  inline-size: 20px;
  margin-inline-end: 6px;
  vertical-align: middle;
}

.legend-driven::before {
  border-block-start: 4px solid var(--color-brand);
}

.legend-planned::before {
  border-block-start: 3px dotted var(--color-text-secondary);
}

.alert-marker {
  inline-size: 84px;
  block-size: 84px;
  border-radius: 50%;
  background: radial-gradient(
    var(--color-danger) 7px,
    var(--color-white) 8px 10px,
    color-mix(in srgb, var(--color-danger) 22%, transparent) 11px
  );
  pointer-events: none;
}

/* A map that fills the page beside a panel. On a narrow screen the panel is below it. */

.map-page {
  background: var(--color-surface);
}

.map-page .job-map {
  min-block-size: 40dvh;
  border-radius: 0;
}

.map-panel {
  padding: var(--gutter);
}

@media (width >= 1000px) {
  .map-page {
    display: grid;
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) 400px;
    contain: size;
  }

  .map-panel {
    overflow-y: auto;
    border-inline-start: 1px solid var(--color-border);
  }
}
