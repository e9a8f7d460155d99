import { G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";

/** A stylised QR code in a 70 by 70 box, placed by `transform`. */
export default function QrShape({ transform }) {
  return (
    <G transform={transform}>
      <Path
        d="M3 3h24v24H3zM43 3h24v24H43zM3 43h24v24H3z"
        fill="none"
        stroke={ART_COLORS.ink}
        strokeWidth="6"
        strokeLinejoin="round"
      />
      <Path
        d="M10 10h10v10H10zM50 10h10v10H50zM10 50h10v10H10zM40 40h10v10H40zM60 40h10v10H60zM50 50h10v10H50zM40 60h10v10H40zM60 60h10v10H60z"
        fill={ART_COLORS.ink}
      />
    </G>
  );
}
