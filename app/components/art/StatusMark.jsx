import { Circle, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";

const MARKS = {
  check: { color: ART_COLORS.cedar, path: "M-15 1l11 11 20-22" },
  clock: { color: ART_COLORS.brand, path: "M0-17V2l13 8" },
  cross: { color: ART_COLORS.roof, path: "M-11-11l22 22m0-22l-22 22" },
  minus: { color: ART_COLORS.roof, path: "M-17 0h34" },
  plus: { color: ART_COLORS.cedar, path: "M-14 0h28M0-14v28" },
};

/** A disc of radius 34 around the origin, placed by `transform`. `kind` is a key of MARKS. */
export default function StatusMark({ kind, transform }) {
  const { color, path } = MARKS[kind];
  return (
    <G transform={transform} stroke={ART_COLORS.white} strokeLinecap="round" strokeLinejoin="round">
      <Circle r="34" fill={color} strokeWidth="6" />
      <Path d={path} fill="none" strokeWidth="8" />
    </G>
  );
}
