import { addThemeListener } from "../../basemap.js";
import { runAnimation } from "./animation.js";

const ROUTE_ANIMATION_MS = 640;

function getThemeColor(name) {
  return getComputedStyle(document.documentElement).getPropertyValue(`--color-${name}`).trim();
}

function buildLineString(route) {
  return { type: "LineString", coordinates: route.map(({ lat, lng }) => [lng, lat]) };
}

function addLineLayer(map, id, paint) {
  const source = { type: "geojson", data: buildLineString([]), lineMetrics: id === "current-leg" };
  const layout = { "line-cap": "round", "line-join": "round" };
  map.addLayer({ id, type: "line", source, layout, paint });
}

/** Adds an orange current leg above a dashed upcoming leg. The style of `map` must have loaded. */
export function createRouteLines(map) {
  addLineLayer(map, "upcoming-leg", { "line-width": 3, "line-dasharray": [0.5, 2] });
  addLineLayer(map, "current-leg", { "line-width": 5 });
  let drivenFraction = 0;
  let drawnFraction = 1;
  let currentEnd;
  let cancelAnimation;

  function paintLines() {
    map.setPaintProperty("upcoming-leg", "line-color", getThemeColor("text-secondary"));
    map.setPaintProperty("current-leg", "line-gradient", [
      "case",
      [">", ["line-progress"], drawnFraction],
      "transparent",
      ["<", ["line-progress"], drivenFraction],
      getThemeColor("route-faded"),
      getThemeColor("brand"),
    ]);
  }

  function animateCurrentLeg() {
    cancelAnimation?.();
    cancelAnimation = runAnimation(ROUTE_ANIMATION_MS, (fraction) => {
      drawnFraction = fraction;
      paintLines();
    });
  }

  paintLines();
  addThemeListener(paintLines);

  return {
    animateCurrentLeg,

    /** Each route is a list of `{ lat, lng }`. A `currentRoute` with a new end draws in. */
    setRoutes({ currentRoute = [], upcomingRoute = [], isAnimated = true }) {
      map.getSource("upcoming-leg").setData(buildLineString(upcomingRoute));
      map.getSource("current-leg").setData(buildLineString(currentRoute));
      const end = currentRoute.at(-1);
      const hasNewEnd = end?.lat !== currentEnd?.lat || end?.lng !== currentEnd?.lng;
      if (isAnimated && hasNewEnd) animateCurrentLeg();
      currentEnd = end;
    },

    /** Fades the first `fraction` of the current leg, which is behind the driver. */
    setDrivenFraction(fraction) {
      drivenFraction = fraction;
      paintLines();
    },
  };
}
