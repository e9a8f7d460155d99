export { default as Circle } from "./Circle";
export { default as MapView } from "./MapView";
export { default as Marker } from "./Marker";
export { default as Polyline } from "./Polyline";
