import { createBasemap } from "../basemap.js";
import { Marker, NavigationControl } from "../vendor/maplibre/maplibre-gl.mjs";
import { fetchJson } from "./requests.js";

const COUNTRY_CAMERA = { center: [35.85, 33.88], zoom: 7 };
const STREET_ZOOM = 14;
const COORDINATE_DECIMALS = 6;

const container = document.getElementById("store-map");
const input = document.getElementById("location");

const map = createBasemap(container, COUNTRY_CAMERA);
map.addControl(new NavigationControl({ showCompass: false }));

const marker = new Marker({
  color: getComputedStyle(container).getPropertyValue("--color-brand"),
  draggable: true,
});

function selectCoordinate({ lat, lng }) {
  marker.setLngLat({ lat, lng }).addTo(map);
  input.value = `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
  input.form.dispatchEvent(new Event("input"));
}

async function showTypedCoordinate() {
  const text = input.value;
  const body = await fetchJson(`/console/stores/coordinate?${new URLSearchParams({ text })}`);
  if (!body || text !== input.value) return;
  const { coordinate } = body;

  if (coordinate) {
    marker.setLngLat(coordinate).addTo(map);
    map.jumpTo({ center: coordinate, zoom: Math.max(map.getZoom(), STREET_ZOOM) });
  } else {
    marker.remove();
  }
}

map.on("click", (event) => selectCoordinate(event.lngLat));
marker.on("dragend", () => selectCoordinate(marker.getLngLat()));
input.addEventListener("input", showTypedCoordinate);
showTypedCoordinate();
