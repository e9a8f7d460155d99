import { useId } from "react";
import { ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { useWindowSizes } from "../../hooks/useWindowSizes";
import Artwork from "./Artwork";

/**
 * The arch that frames every illustration: a 350 by 300 box with the ground at y = 288. In
 * `children`, `currentColor` contrasts with the theme's sky.
 */
export default function ArchFrame({ width, children }) {
  const { colors } = useTheme();
  const clipId = useId();
  const { illustrationWidth } = useWindowSizes();
  return (
    <Artwork viewWidth={350} viewHeight={300} width={width ?? illustrationWidth}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d="M10 290V170a165 165 0 0 1 330 0v120z" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} color={colors.artLine}>
        <Rect width="350" height="300" fill={colors.artSky} />
        {children}
      </G>
      <Rect y="288" width="350" height="4" rx="2" fill={colors.artLine} />
    </Artwork>
  );
}
