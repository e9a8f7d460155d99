.overview-stats .title {
  font-size: clamp(var(--font-size-heading), 5.6vw, var(--font-size-figure));
  line-height: 1.3;
}

.overview-stats small {
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.trend {
  color: var(--color-success-text);
  white-space: nowrap;
}

.trend-down {
  color: var(--color-danger-text);
}

.trend:not(.trend-down) .icon {
  rotate: 180deg;
}

.overview-panels {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

@media (width >= 1100px) {
  .overview-panels {
    grid-template-columns: minmax(0, 13fr) minmax(0, 7fr);
  }
}

@media (width < 1100px) {
  .attention:not(:has(.tone-success)) {
    order: -1;
  }
}

.chart {
  display: grid;
  flex: 1;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: clamp(6px, 1vw, 12px);
}

.chart li {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  font-size: var(--font-size-caption);
  white-space: nowrap;
}

.chart svg {
  flex: 1 0 190px;
  inline-size: 100%;
  margin-block-end: 6px;
  fill: color-mix(in srgb, var(--color-brand) 22%, var(--color-brand-fill));
}

.chart :is(.chart-peak, li:hover) svg {
  fill: var(--color-brand);
}

.chart-day {
  color: var(--color-text-secondary);
}

.chart-dense {
  gap: clamp(2px, 0.3vw, 5px);
}

.chart-dense li {
  padding-block-start: 20px;
}

.chart-dense .chart-peak strong {
  position: absolute;
  inset-block-start: 0;
}

.chart-dense li:not(:nth-child(6n + 3)) .chart-day {
  opacity: 0;
  inline-size: 0;
  overflow: hidden;
}

@media (width < 500px) {
  .card.stat {
    padding-inline: var(--gap);
  }

  .chart li {
    font-size: var(--font-size-attribution);
  }

  /* Arabic month names would overlap. */
  .chart-dense li:nth-child(12n + 9) .chart-day {
    opacity: 0;
  }
}
