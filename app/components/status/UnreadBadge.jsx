import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { RADII, SPACING } from "../../constants/theme";
import { useLiveRegion } from "../../hooks/useLiveRegion";
import { useTheme } from "../../hooks/useTheme";
import { selectUnreadCount } from "../../store/chat/chatSlice";
import Text from "../text/Text";

/** The ride's count of unread messages, on the top end corner of its parent. */
export default function UnreadBadge({ rideId }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const count = useSelector((state) => selectUnreadCount(state, rideId));
  const label = t("unreadCount", { count });
  const liveRegionProps = useLiveRegion(count > 0 && label);
  if (count === 0) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      {...liveRegionProps}
      style={[styles.badge, { borderColor: colors.surface, backgroundColor: colors.danger }]}
    >
      <Text variant="tag" color="white" isCentered style={styles.count}>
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
    borderRadius: RADII.pill,
    pointerEvents: "none",
  },
  // The Arabic line height would stretch the disc into an oval.
  count: { lineHeight: 18 },
});
