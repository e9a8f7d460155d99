import { Circle, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";

/** A map pin with its point at the origin. `children` replace the dot at (0, -112). */
export default function PinShape({ transform, children }) {
  return (
    <G transform={transform} fill={ART_COLORS.white}>
      <Path
        d="M0 0c-38-46-60-80-60-112a60 60 0 0 1 120 0c0 32-22 66-60 112z"
        fill={ART_COLORS.roof}
        stroke={ART_COLORS.white}
        strokeWidth="7"
        strokeLinejoin="round"
      />
      {children ?? <Circle cy="-112" r="24" />}
    </G>
  );
}
