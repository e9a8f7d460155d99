import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PointsReason } from "../../../api/generated/enums";
import ListRow from "../../../components/lists/ListRow";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { formatDayAndTime } from "../../../utils/dates";
import { formatNumber, getLocalizedText } from "../../../utils/format";

const REASON_TILES = {
  [PointsReason.RIDE]: { icon: "navigate", tone: "brand" },
  [PointsReason.REFERRAL]: { icon: "people", tone: "success" },
  [PointsReason.GIFT_RESERVE]: { icon: "gift", tone: "accent" },
  [PointsReason.GIFT_REFUND]: { icon: "refresh", tone: "info" },
};

const GIFT_REASONS = [PointsReason.GIFT_RESERVE, PointsReason.GIFT_REFUND];

/** An `entry` whose reason is in GIFT_REASONS opens the reservation that its `refId` names. */
export default function LedgerRow({ entry, nowMs }) {
  const { t } = useTranslation("rewards");
  const navigation = useNavigation();
  const subject = getLocalizedText(entry.subject);
  const isCredit = entry.delta > 0;
  const openReservation = () => navigation.navigate("Reservation", { reservationId: entry.refId });

  return (
    <ListRow
      accessible
      {...REASON_TILES[entry.reason]}
      title={t(`ledger.reasons.${entry.reason}`, { subject, context: subject && "named" })}
      subtitle={formatDayAndTime(entry.createdAt, nowMs)}
      trailing={
        <Text
          variant="button"
          weight="bold"
          color={isCredit ? "successText" : "text"}
          isLeftToRight
        >
          {(isCredit ? "+" : "−") + formatNumber(Math.abs(entry.delta))}
        </Text>
      }
      onPress={GIFT_REASONS.includes(entry.reason) ? openReservation : undefined}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.gap },
});
