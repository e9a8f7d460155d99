import { StyleSheet, View } from "react-native";
import IconTile from "../../../components/IconTile";
import Spinner from "../../../components/Spinner";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { SPACING } from "../../../constants/theme";

const DISC_SIZE = 52;

/** A round icon over its title. `badge` is drawn on the disc. */
export default function RideAction({ title, icon, tone, badge, isLoading, onPress }) {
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
