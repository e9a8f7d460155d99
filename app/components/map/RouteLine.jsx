import { memo } from "react";
import { COLORS } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";

const STROKES = {
  faded: { color: COLORS.routeFaded, width: 4, zIndex: 1 },
  upcoming: { color: COLORS.muted, width: 3, zIndex: 1, isDashed: true },
  casing: { color: COLORS.surface, width: 9, zIndex: 2 },
  current: { color: COLORS.brand, width: 5, zIndex: 3 },
};

function listStrokeNames({ isUpcoming, isFaded }) {
  if (isFaded) return ["faded"];
  return isUpcoming ? ["upcoming"] : ["casing", "current"];
}

/** A leg in orange on a white casing. `isUpcoming` draws it dashed, and `isFaded` pale. */
function RouteLine({ coordinates, ...appearance }) {
  const { Polyline } = useServices().map;
  if (!coordinates || coordinates.length < 2) return null;
  return listStrokeNames(appearance).map((name) => (
    <Polyline key={name} coordinates={coordinates} {...STROKES[name]} />
  ));
}

export default memo(RouteLine);
