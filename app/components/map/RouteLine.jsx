import { memo } from "react";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";

function getStroke({ isUpcoming, isFaded }) {
  if (isFaded) return { color: "routeFaded", width: 4, zIndex: 1 };
  if (isUpcoming) return { color: "textSecondary", width: 3, zIndex: 1, isDashed: true };
  return { color: "brand", width: 5, zIndex: 2, isAnimated: true };
}

/** An orange leg that draws in from its start. `isUpcoming` makes it dashed, and `isFaded` pale. */
function RouteLine({ coordinates, ...appearance }) {
  const { colors } = useTheme();
  const { Polyline } = useServices().map;
  if (!coordinates || coordinates.length < 2) return null;
  const stroke = getStroke(appearance);
  const end = coordinates.at(-1);
  // A leg with another end or stroke is a new line, which draws in again.
  const key = [end.lat, end.lng, stroke.color].join(":");
  return <Polyline key={key} coordinates={coordinates} {...stroke} color={colors[stroke.color]} />;
}

export default memo(RouteLine);
