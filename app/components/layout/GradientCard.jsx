import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { COLORS, RADII, SPACING } from "../../constants/theme";
import { useMirrorStyle } from "../../hooks/useMirrorStyle";
import Column from "./Column";
import GradientFill from "./GradientFill";
import Row from "./Row";

/** The brand banner: `children` at the start and optional `artwork` at the end. */
export default function GradientCard({ artwork, style, children }) {
  const mirrorStyle = useMirrorStyle();
  return (
    <Row gap="small" style={[styles.card, style]}>
      <GradientFill />
      <View aria-hidden style={[StyleSheet.absoluteFill, mirrorStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d="M36 100L100 42V70L68 100z" fill={COLORS.highlight} />
        </Svg>
      </View>
      <Column isFlexible>{children}</Column>
      <View>{artwork}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.banner,
    overflow: "hidden",
    backgroundColor: COLORS.amber,
  },
});
