import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { COLORS, RADII, SPACING } from "../../constants/theme";
import { selectUnreadCount } from "../../store/chat/chatSlice";
import Text from "../text/Text";

/** The ride's count of unread messages, on the top end corner of its parent. */
export default function UnreadBadge({ rideId }) {
  const { t } = useTranslation("chat");
  const count = useSelector((state) => selectUnreadCount(state, rideId));
  if (count === 0) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t("unreadCount", { count })}
      style={styles.badge}
    >
      <Text variant="caption" weight="semiBold" color="textInverse" maxScale={1} isCentered>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -6,
    end: -6,
    minWidth: 22,
    paddingHorizontal: SPACING.tiny,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
    pointerEvents: "none",
  },
});
