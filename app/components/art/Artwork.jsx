import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

/** A decorative drawing in a `viewWidth` by `viewHeight` coordinate system, scaled to `width`. */
export default function Artwork({ viewWidth, viewHeight, width, isMirrored, children }) {
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Svg
        viewBox={`0 0 ${viewWidth} ${viewHeight}`}
        width={width}
        height={(width * viewHeight) / viewWidth}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
