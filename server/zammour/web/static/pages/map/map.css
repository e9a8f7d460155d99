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
  isolation: isolate;
}

.map .maplibregl-ctrl-bottom-right {
  inset-block-end: var(--sheet-overlap);
  font-size: var(--font-size-attribution);
}

.map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: color-mix(in srgb, var(--color-surface) 75%, transparent);
}

.map .maplibregl-ctrl-attrib a {
  color: var(--color-text-secondary);
}

.recenter-button {
  position: absolute;
  inset-block-start: var(--gap);
  inset-inline-end: var(--gutter);
  background: var(--color-floating);
  box-shadow: var(--shadow-raised);
}

/* The end of the stem is on the map's centre. */
.center-pin {
  position: absolute;
  inset: auto 0 calc(50% + 16px);
  display: grid;
  place-items: center;
  inline-size: 36px;
  block-size: 36px;
  margin-inline: auto;
  border-radius: 50%;
  background: var(--color-text);
  color: var(--color-surface);
  font-size: var(--font-size-secondary);
  pointer-events: none;
}

.center-pin::after {
  content: "";
  position: absolute;
  inset: 100% 0 auto;
  inline-size: 3px;
  block-size: 17px;
  margin: -1px auto 0;
  background: inherit;
}

[data-view="pin"] :is(.recenter-button, .endpoint-marker-end),
[data-view="pin"] .map-marker::before {
  display: none;
}

.map-marker:not([data-label=""])::before {
  content: attr(data-label);
  position: absolute;
  bottom: calc(100% + var(--label-gap));
  left: 50%;
  box-sizing: border-box;
  max-inline-size: 124px;
  padding-inline: 10px;
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-text);
  color: var(--color-surface);
  font-size: var(--font-size-caption);
  font-weight: 600;
  line-height: 2.15;
  text-overflow: ellipsis;
  white-space: nowrap;
  unicode-bidi: plaintext;
  transform: translateX(-50%);
}

.endpoint-marker {
  --label-gap: 9px;

  z-index: 1;
  box-sizing: border-box;
  inline-size: 18px;
  block-size: 18px;
}

.endpoint-marker-start {
  border: 5px solid var(--color-brand);
  border-radius: 50%;
  background: var(--color-white);
}

.endpoint-marker-end {
  border: 5px solid var(--color-text);
  border-radius: 5px;
  background: var(--color-surface);
}

.vehicle-marker {
  --label-gap: 4px;

  z-index: 2;
}

.vehicle-marker svg {
  display: block;
  inline-size: 54px;
  /* Separates the dark canopy and tyres from the dark map. */
  filter: drop-shadow(0 0 1px var(--color-white));
}

.vehicle-marker.facing-west svg {
  transform: scaleX(-1);
}
