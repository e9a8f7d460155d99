/* Keeps the OpenStreetMap credit above the bottom sheet. */
[data-map-state] .maplibregl-ctrl-bottom-right {
  right: 24px;
  bottom: var(--bottom-inset);
  font-size: 9px;
  line-height: 14px;
}

[data-map-state] .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: var(--land-color);
}

[data-map-state] .maplibregl-ctrl-attrib a {
  color: var(--label-color);
}
