import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { formatTime } from "../../utils/dates";
import { getWritingDirection, joinDetails } from "../../utils/text";

const STATUS_ICONS = { sending: "time-outline", waiting: "time-outline", unsent: "alert-circle" };

function getSendStatus({ status = "sent" }, isOnline) {
  if (status !== "queued") return status;
  return isOnline ? "sending" : "waiting";
}

function MessageBubble({ message, isOwn }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const status = useSelector((state) => getSendStatus(message, selectIsOnline(state)));
  const statusColor = status === "unsent" ? "dangerText" : "textSecondary";
  const backgroundColor = isOwn ? colors.brandFillStrong : colors.surface;
  const writingDirection = getWritingDirection(message.body);
  return (
    <Column accessible testID="message" gap="tiny" align={isOwn ? "flex-end" : "flex-start"}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.received, { backgroundColor }]}>
        <Text style={{ writingDirection }}>{message.body}</Text>
      </View>
      <Row gap="tiny" style={styles.status}>
        {status !== "sent" && <Icon name={STATUS_ICONS[status]} size={13} color={statusColor} />}
        <Text variant="caption" color={statusColor}>
          {joinDetails(
            status === "sent" && formatTime(message.sentAt),
            isOwn && t(`statuses.${status}`),
          )}
        </Text>
      </Row>
    </Column>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: SPACING.medium,
    paddingVertical: 10,
    borderRadius: RADII.banner,
  },
  own: { borderBottomEndRadius: RADII.small },
  received: { borderBottomStartRadius: RADII.small },
  status: { paddingHorizontal: 6 },
});
