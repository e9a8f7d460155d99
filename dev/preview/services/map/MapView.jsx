import "maplibre-gl/dist/maplibre-gl.css";
import "./map.css";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FONTS } from "../../../../app/constants/theme";
import { registerLandmarkIcons } from "../../../../server/zammour/web/static/map-icons";
import { applyStyleColors, buildMapStyle } from "../../../../server/zammour/web/static/map-style";
import { apiUrl } from "../apiUrl";
import { MapContext } from "./MapContext";

const MIN_VISIBLE_HEIGHT = 40;
// MapLibre's world is this many pixels wide at zoom 0.
const WORLD_WIDTH = 512;

// MapLibre finds its worker beside its own module, so it is loaded from the server unbundled.
const MAPLIBRE_URL = `${apiUrl}/static/vendor/maplibre/maplibre-gl.mjs`;

function getMapStyle(language, isDark) {
  const style = buildMapStyle({ serverUrl: apiUrl, language, isDark });
  if (localStorage.getItem("basemap") === "hidden") return { ...style, layers: [] };
  // expo-font registers the typefaces under other family names than the web pages use.
  for (const { type, layout } of style.layers) {
    if (type === "symbol") layout["text-font"] = [FONTS[language].regular];
  }
  return style;
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return [-0.5, 0.5].map((side) => [
    longitude + side * longitudeDelta,
    latitude + side * latitudeDelta,
  ]);
}

export default function MapView({
  theme,
  region,
  topInset,
  bottomInset,
  isFollowing,
  isInteractive,
  onPan,
  onMoveStart,
  onCenterChange,
  onScaleChange,
  children,
}) {
  const { t, i18n } = useTranslation();
  const containerRef = useRef(null);
  const [context, setContext] = useState(null);
  const [height, setHeight] = useState(0);

  const reportPan = useEffectEvent(() => onPan?.());
  const reportMoveStart = useEffectEvent(() => onMoveStart?.());
  const reportCamera = useEffectEvent((map) => {
    const { lat, lng } = map.getCenter();
    onCenterChange?.({ lat, lng });
    onScaleChange(360 / WORLD_WIDTH / 2 ** map.getZoom());
  });

  const createMap = useEffectEvent((maplibre) => {
    const container = containerRef.current;
    const map = new maplibre.Map({
      container,
      style: getMapStyle(i18n.language, theme.isDark),
      bounds: convertToBounds(region),
      interactive: isInteractive,
      dragRotate: false,
      fadeDuration: 0,
      attributionControl: { compact: false },
      locale: { "Map.Title": t("map") },
    });
    registerLandmarkIcons(map);
    map.once("style.load", () => setContext({ map, maplibre }));
    map.on("resize", () => setHeight(container.clientHeight));
    map.on("movestart", ({ originalEvent }) => originalEvent && reportPan());
    map.on("movestart", () => reportMoveStart());
    map.on("moveend", () => reportCamera(map));
    // Screenshots wait until no map is drawing.
    map.on("render", () => (container.dataset.mapState = "drawing"));
    map.on("idle", () => (container.dataset.mapState = "idle"));
    map.on("error", ({ error }) => console.info(`Map resource failed: ${error.message}`));
    // A failed tile schedules no frame, and MapLibre reports `idle` only after one.
    map.on("error", () => map.triggerRepaint());
    return map;
  });

  useEffect(() => {
    let isMounted = true;
    let map;
    import(/* @metro-ignore */ MAPLIBRE_URL).then(
      (maplibre) => (map = isMounted ? createMap(maplibre) : undefined),
      () => isMounted && (containerRef.current.dataset.mapState = "unavailable"),
    );
    return () => {
      isMounted = false;
      setContext(null);
      // Markers and lines remove themselves from the map first.
      setTimeout(() => map?.remove());
    };
  }, [i18n.language]);

  useEffect(() => {
    if (context) applyStyleColors(context.map, getMapStyle(i18n.language, theme.isDark));
  }, [context, i18n.language, theme.isDark]);

  useEffect(() => {
    const visibleHeight = containerRef.current.clientHeight - topInset - bottomInset;
    if (!context || visibleHeight < MIN_VISIBLE_HEIGHT) return;
    const { top, bottom } = context.map.getPadding();
    if (top !== topInset || bottom !== bottomInset) {
      context.map.setPadding({ top: topInset, bottom: bottomInset });
    }
    if (isFollowing) context.map.fitBounds(convertToBounds(region), { linear: true });
  }, [context, height, region, topInset, bottomInset, isFollowing]);

  return (
    <div
      ref={containerRef}
      dir="ltr"
      data-map-state="drawing"
      style={{
        position: "absolute",
        inset: 0,
        zIndex: 0,
        "--bottom-inset": `${bottomInset}px`,
        "--land-color": theme.colors.mapLand,
        "--label-color": theme.colors.mapLabel,
      }}
    >
      {context && <MapContext value={context}>{children}</MapContext>}
    </div>
  );
}
