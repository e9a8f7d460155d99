import { Path } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";

/** A cloud, mountains and hills, as the background inside an ArchFrame. */
export default function Landscape() {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M52 104h56a9 9 0 0 0-7-15 15 15 0 0 0-28-4 12 12 0 0 0-21 19z"
        fill={colors.artCloud}
      />
      <Path d="M-20 230l92-80 62 50 128-82 110 112z" fill={colors.artMountain} />
      <Path d="M0 226q90-36 180-10t170-12v100H0z" fill={colors.artHill} />
    </>
  );
}
