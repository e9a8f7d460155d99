.map-layer {
  position: absolute;
  inset: 0;
  isolation: isolate;
  transition: opacity 0.3s;
}

.map-layer[data-map-state="drawing"] {
  opacity: 0;
  pointer-events: none;
}

.map.maplibregl-map {
  block-size: 100%;
  font: inherit;
}

.map .maplibregl-ctrl-bottom-right {
  inset-block-end: var(--sheet-overlap);
  font-size: var(--font-size-attribution);
}

.recenter-button {
  position: absolute;
  inset-block-start: var(--gap);
  inset-inline-end: var(--gutter);
  background: var(--color-surface);
  box-shadow: var(--shadow-raised);
}

.pin {
  position: relative;
  display: grid;
  place-items: center;
  inline-size: 36px;
  block-size: 36px;
  margin-block-end: 7px;
  border: 3px solid var(--color-surface);
  border-radius: 50%;
  background: var(--color-brand);
  color: var(--color-surface);
  font-size: var(--font-size-caption);
  filter: drop-shadow(0 2px 3px var(--color-backdrop));
}

.pin::after {
  content: "";
  position: absolute;
  inset-block-start: 100%;
  border: 7px solid transparent;
  border-block-start: 10px solid var(--color-surface);
}

.pin-end {
  background: var(--color-text);
}

/* The tip is on the map's centre. */
.center-pin {
  position: absolute;
  inset: auto 0 50%;
  margin-inline: auto;
  pointer-events: none;
}

[data-view="pin"] :is(.recenter-button, .map .pin-end) {
  display: none;
}

.vehicle-marker {
  --color-vehicle-orange: #f04e00;
  --color-vehicle-red: #c81e1e;
  --color-vehicle-blue: #1d4ed8;
  --color-vehicle-green: #0f8a52;
  --color-vehicle-yellow: #eab308;
  --color-vehicle-white: #e4e1dc;
  --color-vehicle-black: #1f2937;
  --color-vehicle-purple: #7e22ce;

  display: grid;
  place-items: center;
  inline-size: 60px;
  block-size: 60px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--color-brand) 18%, transparent);
}

.vehicle-marker svg {
  inline-size: 28px;
}
