import { Path, Rect } from "react-native-svg";
import { ART_COLORS, VEHICLE_COLORS } from "../../constants/theme";
import Artwork from "./Artwork";

export default function TukTukTop({ color = "orange", width }) {
  const paint = VEHICLE_COLORS[color];
  return (
    <Artwork viewWidth={48} viewHeight={72} width={width}>
      <Rect x="7" y="12" width="36" height="58" rx="13" fill={ART_COLORS.ink} opacity=".18" />
      <Rect x="4" y="46" width="6" height="15" rx="3" fill={ART_COLORS.ink} />
      <Rect x="38" y="46" width="6" height="15" rx="3" fill={ART_COLORS.ink} />
      <Rect x="20" y="1" width="8" height="14" rx="4" fill={ART_COLORS.gold} />
      <Path
        d="M24 7q13 0 15 16l2 35q0 9-9 9H16q-9 0-9-9l2-35Q11 7 24 7z"
        fill={paint.base}
        stroke={ART_COLORS.white}
        strokeWidth="1.5"
      />
      <Path d="M13 22q1-7 11-7t11 7z" fill={ART_COLORS.paleGlass} />
      <Path
        d="M15 23h18q3 0 3 3l1.5 31q0 6-6 6h-15q-6 0-6-6L12 26q0-3 3-3z"
        fill={ART_COLORS.charcoal}
      />
      <Path
        d="M15 36h18M15 49h18"
        stroke={ART_COLORS.white}
        strokeOpacity=".2"
        strokeWidth="1.5"
        strokeLinecap="round"
      />
    </Artwork>
  );
}
