import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "../../../components/buttons/IconButton";
import UnreadBadge from "../../../components/status/UnreadBadge";
import { SPACING } from "../../../constants/theme";

export default function ChatButton({ rideId }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <IconButton
        icon="chatbubble-ellipses"
        label={t("title")}
        variant="tinted"
        onPress={() => navigation.navigate("Chat", { rideId })}
      />
      <UnreadBadge rideId={rideId} />
    </View>
  );
}

const styles = StyleSheet.create({
  // UnreadBadge extends above the button, where the sheet's scroll view would clip it.
  container: { marginVertical: SPACING.tiny },
});
