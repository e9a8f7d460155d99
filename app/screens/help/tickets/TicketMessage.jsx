import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/layout/Card";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useServerNow } from "../../../hooks/useServerNow";
import { formatDayAndTime } from "../../../utils/dates";
import { isolateText } from "../../../utils/text";

export default function TicketMessage({ text, createdAt, isOwn }) {
  const { t } = useTranslation("help");
  const nowMs = useServerNow();
  return (
    <Card
      variant={isOwn ? "tinted" : "panel"}
      style={[styles.message, isOwn ? styles.own : styles.reply]}
    >
      <Text variant="secondary" weight="semiBold" color="brandText">
        {t(isOwn ? "ticket.you" : "ticket.team")}
      </Text>
      <Text selectable>{isolateText(text)}</Text>
      <Text variant="caption" style={styles.time}>
        {formatDayAndTime(createdAt, nowMs)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.tiny },
  time: { alignSelf: "flex-end" },
  own: { marginStart: SPACING.large },
  reply: { marginEnd: SPACING.large },
});
