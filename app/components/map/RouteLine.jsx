import { memo } from "react";
import { COLORS } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";

/** A leg in orange on a white casing. `isUpcoming` draws it dashed, and `isFaded` pale. */
function RouteLine({ coordinates, isUpcoming, isFaded }) {
  const { Polyline } = useServices().map;
  if (!coordinates || coordinates.length < 2) return null;
  if (isFaded) {
    return (
      <Polyline
        key="faded"
        coordinates={coordinates}
        color={COLORS.routeFaded}
        width={4}
        zIndex={1}
      />
    );
  }
  if (isUpcoming) {
    return (
      <Polyline
        key="upcoming"
        coordinates={coordinates}
        color={COLORS.muted}
        width={3}
        zIndex={1}
        isDashed
      />
    );
  }
  return (
    <>
      <Polyline coordinates={coordinates} color={COLORS.surface} width={9} zIndex={2} />
      <Polyline coordinates={coordinates} color={COLORS.brand} width={5} zIndex={3} />
    </>
  );
}

export default memo(RouteLine);
