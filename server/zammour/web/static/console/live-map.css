#live-map .job-map {
  min-block-size: 60dvh;
}

#live-map .empty-state {
  border: 0;
}

@media (width < 1000px) {
  #live-map .artwork {
    display: none;
  }
}

.marker-filters {
  position: absolute;
  inset: 16px 16px auto;
  z-index: 3;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  font-size: var(--font-size-secondary);
  pointer-events: none;
}

.marker-filter {
  display: flex;
  align-items: center;
  gap: 8px;
  min-block-size: 38px;
  padding-inline: 14px;
  border-radius: var(--radius-pill);
  background: var(--color-floating);
  box-shadow: var(--shadow-control);
  font-weight: 600;
  cursor: pointer;
  pointer-events: auto;
}

/* fleet-layer.js gives each state's markers the colour of its checkbox. */
.marker-filter input {
  inline-size: 12px;
  block-size: 12px;
  margin: 0;
  border: 2px solid;
  border-radius: 50%;
  appearance: none;
}

.marker-filter input:checked {
  background: currentcolor;
}

.marker-filter:not(:has(:checked)) {
  color: var(--color-text-secondary);
  font-weight: 400;
}

[data-state="free"] input {
  color: #10b981;
}

[data-state="on_ride"] input {
  color: var(--color-brand);
}

[data-state="delivering"] input {
  color: #7c3aed;
}

[data-state="waiting"] input {
  color: var(--color-text);
}

.position-card {
  padding: var(--gap) 16px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
}
