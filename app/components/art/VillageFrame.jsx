import { Circle, Path, Rect } from "react-native-svg";
import { ART_COLORS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import ArchFrame from "./ArchFrame";

/** An ArchFrame with a village street behind `children`. */
export default function VillageFrame({ width, children }) {
  const { colors } = useTheme();
  return (
    <ArchFrame width={width}>
      <Circle cx="236" cy="84" r="30" fill={ART_COLORS.sun} />
      <Path
        d="M70 74h56a9 9 0 0 0-7-15 15 15 0 0 0-28-4 12 12 0 0 0-21 19z"
        fill={colors.artCloud}
      />
      <Path d="M60 200l112-104 46 42 40-30 100 92z" fill={colors.artMountain} />
      <Path
        d="M172 96l27 25-15-3-10 10-11-9-19 3zM258 108l22 20-13-2-9 7-8-8-15 1z"
        fill={ART_COLORS.white}
      />
      <Path d="M0 190q90-44 180-12t170-14v140H0z" fill={colors.artHill} />
      <Rect x="30" y="150" width="96" height="140" fill={ART_COLORS.wall} />
      <Path d="M22 152l26-32h60l26 32z" fill={ART_COLORS.roof} />
      <Path
        d="M46 202v-22q0-10 9-15 9 5 9 15v22zM69 202v-22q0-10 9-15 9 5 9 15v22zM92 202v-22q0-10 9-15 9 5 9 15v22z"
        fill={ART_COLORS.window}
      />
      <Rect x="40" y="202" width="76" height="5" rx="2" fill={ART_COLORS.stone} />
      <Path d="M44 290v-44a13 13 0 0 1 26 0v44z" fill={ART_COLORS.stone} />
      <Rect x="289" y="190" width="9" height="100" fill={ART_COLORS.wood} />
      <Path
        d="M293 142q10 12 20 15-20 6-40 0 10-3 20-15zM293 156q16 15 33 19-33 8-66 0 17-4 33-19zM293 173q22 17 44 22-44 9-88 0 22-5 44-22zM293 192q26 19 54 25-54 10-108 0 28-6 54-25z"
        fill={ART_COLORS.cedar}
      />
      {children}
    </ArchFrame>
  );
}
