import { useIsRtl } from "../../hooks/useIsRtl";
import Artwork from "./Artwork";
import TukTukShape from "./TukTukShape";

/** A tuk-tuk that faces the reading direction. `color` is a key of VEHICLE_COLORS. */
export default function TukTukSide({ color, width }) {
  return (
    <Artwork viewWidth={320} viewHeight={220} width={width} isMirrored={useIsRtl()}>
      <TukTukShape color={color} />
    </Artwork>
  );
}
