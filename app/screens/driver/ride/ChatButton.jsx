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
  // A scroll view would clip the badge of a button in its first row.
  container: { marginVertical: SPACING.tiny },
});
