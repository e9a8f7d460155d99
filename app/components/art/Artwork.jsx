import { View } from "react-native";
import { Svg } from "react-native-svg";

/** A decorative drawing in a `viewWidth` by `viewHeight` coordinate system, scaled to `width`. */
export default function Artwork({ viewWidth, viewHeight, width, style, children }) {
  return (
    <View aria-hidden style={style}>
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
