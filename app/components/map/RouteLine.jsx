import { memo } from "react";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";

const STROKES = {
  faded: { color: "routeFaded", width: 4, zIndex: 1 },
  upcoming: { color: "muted", width: 3, zIndex: 1, isDashed: true },
  casing: { color: "surface", width: 9, zIndex: 2 },
  current: { color: "brand", width: 5, zIndex: 3 },
};

function listStrokeNames({ isUpcoming, isFaded }) {
  if (isFaded) return ["faded"];
  return isUpcoming ? ["upcoming"] : ["casing", "current"];
}

/** A leg in orange on a casing. `isUpcoming` draws it dashed, and `isFaded` pale. */
function RouteLine({ coordinates, ...appearance }) {
  const { colors } = useTheme();
  const { Polyline } = useServices().map;
  if (!coordinates || coordinates.length < 2) return null;
  return listStrokeNames(appearance).map((name) => (
    <Polyline
      key={name}
      coordinates={coordinates}
      {...STROKES[name]}
      color={colors[STROKES[name].color]}
    />
  ));
}

export default memo(RouteLine);
