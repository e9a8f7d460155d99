import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { RADII, SIZES } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { getInitial } from "../../utils/text";
import Icon from "../text/Icon";
import Text from "../text/Text";

/** The initial of `name` on a disc, until `photoUrl` has loaded. A deleted account has no name. */
export default function Avatar({ name, photoUrl, size = 48 }) {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const initial = getInitial(name);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors.infoFill }]}
    >
      {initial ? (
        <Text
          variant={size < SIZES.touchTarget ? "tag" : "heading"}
          weight="semiBold"
          color="infoText"
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="infoText" />
      )}
      {photoUrl && <Image source={apiUrl + photoUrl} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.pill,
  },
});
