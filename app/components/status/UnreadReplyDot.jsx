import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { selectHasUnreadReply } from "../../store/support/ticketsSlice";

/** Marks the way to Help while a ticket has an unread reply. */
export default function UnreadReplyDot({ style }) {
  const { t } = useTranslation("help");
  const { colors } = useTheme();
  if (!useSelector(selectHasUnreadReply)) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t("tickets.unreadSubtitle")}
      style={[styles.dot, { backgroundColor: colors.danger, borderColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: RADII.pill, pointerEvents: "none" },
});
