import { G, Path } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import ArchFrame from "./ArchFrame";
import Coin from "./Coin";
import Landscape from "./Landscape";
import QrShape from "./QrShape";

export default function VoucherIllustration() {
  return (
    <ArchFrame>
      <Landscape />
      <G transform="translate(58 152) rotate(-9)">
        <Path
          d="M14 0h58a10 10 0 0 0 10 10v96a10 10 0 0 0-10 10H14q-14 0-14-14V14Q0 0 14 0z"
          fill={ART_COLORS.brand}
        />
        <Path
          d="M92 0h114q14 0 14 14v88q0 14-14 14H92a10 10 0 0 0-10-10V10A10 10 0 0 0 92 0z"
          fill={ART_COLORS.white}
        />
        <Coin transform="translate(40 58)" />
        <QrShape transform="translate(116 14)" />
        <Path d="M116 99h70" stroke={ART_COLORS.brand} strokeWidth="7" strokeDasharray="20 5" />
      </G>
      <Coin transform="translate(222 70) scale(.7)" />
    </ArchFrame>
  );
}
