import { G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";

const STRIPE_OFFSETS = [0, 24, 48, 72, 96, 120, 144];

/** A striped awning in a 168 by 36 box, placed by `transform`. */
export default function Awning({ transform, stripeColor = ART_COLORS.white }) {
  return (
    <G transform={transform}>
      {STRIPE_OFFSETS.map((x, index) => (
        <Path
          key={x}
          d={`M${x} 0h24v24a12 12 0 0 1-24 0z`}
          fill={index % 2 ? stripeColor : ART_COLORS.brand}
        />
      ))}
    </G>
  );
}
