import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import LabelledMarker from "./LabelledMarker";

/** A translucent orange circle with `label` at its centre. */
export default function ShadedArea({ center, radiusMeters, label }) {
  const { colors } = useTheme();
  const { Circle } = useServices().map;
  return (
    <>
      <Circle
        center={center}
        radiusMeters={radiusMeters}
        fillColor={colors.halo}
        strokeColor={colors.haloOutline}
      />
      {Boolean(label) && <LabelledMarker coordinate={center} label={label} zIndex={1} />}
    </>
  );
}
