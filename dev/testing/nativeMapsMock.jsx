import { useImperativeHandle } from "react";
import { Animated, View } from "react-native";

// Stands in for react-native-maps, whose views and commands are native.

export { default as AnimatedRegion } from "react-native-maps/src/AnimatedRegion";

export const PROVIDER_DEFAULT = undefined;
export const PROVIDER_GOOGLE = "google";

export const animateCamera = jest.fn();
export const setCamera = jest.fn();
export const redraw = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateCamera, setCamera }));
  return <View testID="native-map" {...props} />;
}

function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw }), []);
  return <View testID="native-marker" {...props} />;
}

export const MarkerAnimated = Animated.createAnimatedComponent(Marker);

export function Polyline(props) {
  return <View testID="native-polyline" {...props} />;
}
