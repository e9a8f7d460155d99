import { StyleSheet, View } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Spinner from "../../../components/status/Spinner";
import IconTile from "../../../components/text/IconTile";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";

const DISC_SIZE = 52;

/** A round icon over its title. `badge` is drawn on the disc. */
export default function ActionButton({ title, icon, tone, badge, isLoading, onPress }) {
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={styles.action}
    >
      <View style={styles.disc}>
        {isLoading ? <Spinner /> : <IconTile name={icon} tone={tone} size={DISC_SIZE} isRound />}
        {badge}
      </View>
      <Text variant="caption" weight="medium" color="text" isCentered>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: "center", alignSelf: "flex-start", gap: SPACING.tiny },
  disc: { width: DISC_SIZE, height: DISC_SIZE, justifyContent: "center" },
});
