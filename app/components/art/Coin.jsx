import { Circle, G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";

/** A reward point: a coin of radius 24 around the origin, placed by `transform`. */
export default function Coin({ transform }) {
  return (
    <G transform={transform}>
      <Circle r="24" fill={ART_COLORS.gold} stroke={ART_COLORS.white} strokeWidth="4" />
      <Path d="M0-14l4 9 10 1-7 7 2 10-9-5-9 5 2-10-7-7 10-1z" fill={ART_COLORS.white} />
    </G>
  );
}
