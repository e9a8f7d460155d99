import { StyleSheet, View } from "react-native";
import { RADII, SIZES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { getInitial } from "../../utils/text";
import Icon from "../text/Icon";
import Text from "../text/Text";

/** The initial of `name` on a disc. A deleted account has no name. */
export default function Avatar({ name, size = 48 }) {
  const { colors } = useTheme();
  const initial = getInitial(name);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors.infoFill }]}
    >
      {initial ? (
        <Text
          variant={size < SIZES.touchTarget ? "secondary" : "heading"}
          maxScale={1}
          weight="semiBold"
          color="infoText"
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="infoText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
