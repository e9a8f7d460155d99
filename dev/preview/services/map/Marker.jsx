import { useContext, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { Animated } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MARKER_ANIMATION_MS } from "../../../../app/constants/map";
import { MapContext } from "./MapContext";

export default function Marker({ coordinate: { lat, lng }, zIndex, onPress, children }) {
  const { map, maplibre } = useContext(MapContext);
  const isMotionReduced = useReducedMotion();
  const [position] = useState(() => new Animated.ValueXY({ x: lng, y: lat }));
  const [marker] = useState(() => {
    const element = document.createElement("div");
    element.inert = !onPress;
    return new maplibre.Marker({ element }).setLngLat([lng, lat]);
  });

  useEffect(() => marker.getElement().style.setProperty("z-index", zIndex), [marker, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    position.addListener(({ x, y }) => marker.setLngLat([x, y]));
    return () => {
      position.removeAllListeners();
      marker.remove();
    };
  }, [map, marker, position]);

  useEffect(() => {
    Animated.timing(position, {
      toValue: { x: lng, y: lat },
      duration: isMotionReduced ? 0 : MARKER_ANIMATION_MS,
      useNativeDriver: false,
    }).start();
  }, [position, lat, lng, isMotionReduced]);

  return createPortal(
    <div data-coordinate={`${lat},${lng}`} onClick={onPress}>
      {children}
    </div>,
    marker.getElement(),
  );
}
