import { useMirrorStyle } from "../../hooks/useMirrorStyle";
import Artwork from "./Artwork";
import TukTukShape from "./TukTukShape";

/** A tuk-tuk that faces the reading direction. `color` is a key of VEHICLE_COLORS. */
export default function TukTukSide({ color, width }) {
  return (
    <Artwork viewWidth={320} viewHeight={220} width={width} style={useMirrorStyle()}>
      <TukTukShape color={color} />
    </Artwork>
  );
}
