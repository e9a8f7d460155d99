import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PointsReason } from "../../api/generated/enums";
import TukTukSide from "../../components/art/TukTukSide";
import { PointsIllustration } from "../../components/art/rewardIllustrations";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import ListRow from "../../components/lists/ListRow";
import PagedList from "../../components/lists/PagedList";
import RowList from "../../components/lists/RowList";
import ModalSheet from "../../components/overlays/ModalSheet";
import EmptyState from "../../components/status/EmptyState";
import ProgressBar from "../../components/status/ProgressBar";
import QueryContent from "../../components/status/QueryContent";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { useCountUp } from "../../hooks/useCountUp";
import { useServerNow } from "../../hooks/useServerNow";
import { formatDayAndTime } from "../../utils/dates";
import { formatCurrency, formatNumber, formatPoints, getLocalizedText } from "../../utils/format";
import ListHeading from "./ListHeading";
import PointsOnHoldBanner from "./PointsOnHoldBanner";
import { findNextGift } from "./rewardRules";
import { useShareInvite } from "./useShareInvite";

const REASON_ICONS = {
  [PointsReason.RIDE]: "navigate",
  [PointsReason.REFERRAL]: "people",
  [PointsReason.GIFT_RESERVE]: "gift",
  [PointsReason.GIFT_REFUND]: "refresh",
  [PointsReason.ADJUSTMENT]: "chatbubble-ellipses",
};

const GIFT_REASONS = [PointsReason.GIFT_RESERVE, PointsReason.GIFT_REFUND];

function BalanceCard({ pointsBalance, gifts = [] }) {
  const { t } = useTranslation("rewards");
  const displayedBalance = useCountUp(pointsBalance, 0);
  const nextGift = findNextGift(gifts, pointsBalance);

  return (
    <Card variant="panel" style={styles.balanceCard}>
      <Row>
        <Column accessible isFlexible>
          <Text color="textSecondary">{t("balance.title")}</Text>
          <Text testID="points-balance" variant="display" numberOfLines={1}>
            {formatNumber(displayedBalance)}
          </Text>
        </Column>
        <TukTukSide width={104} />
      </Row>
      {nextGift && (
        <Column gap="small">
          <ProgressBar fraction={displayedBalance / nextGift.costPoints} isThick />
          <Row accessible justify="space-between">
            <Text variant="secondary" weight="semiBold" color="text" numberOfLines={1}>
              {getLocalizedText(nextGift.name)}
            </Text>
            <Text variant="secondary" style={styles.missingPoints}>
              {t("balance.missingPoints", {
                points: formatPoints(nextGift.costPoints - pointsBalance),
              })}
            </Text>
          </Row>
        </Column>
      )}
    </Card>
  );
}

function InviteRow({ inviteCode }) {
  const { t } = useTranslation("rewards");
  const { referralPoints } = useConfig();
  const shareInvite = useShareInvite();

  return (
    <Row gap="small">
      <Column isFlexible align="flex-start">
        <Text variant="secondary">
          {t("invite.title", { points: formatPoints(referralPoints) })}
        </Text>
        <Text variant="heading" isLeftToRight selectable style={styles.inviteCode}>
          {inviteCode}
        </Text>
      </Column>
      <Button
        title={t("invite.share")}
        icon="share-social"
        variant="tinted"
        isCompact
        onPress={shareInvite}
      />
    </Row>
  );
}

/** An `entry` whose reason is in GIFT_REASONS opens the reservation that its `refId` names. */
function LedgerRow({ entry, nowMs }) {
  const { t } = useTranslation("rewards");
  const navigation = useNavigation();
  const subject = getLocalizedText(entry.subject);
  const isCredit = entry.delta > 0;
  const openReservation = () => navigation.navigate("Reservation", { reservationId: entry.refId });

  return (
    <ListRow
      accessible
      icon={REASON_ICONS[entry.reason]}
      title={t(`ledger.reasons.${entry.reason}`, { subject, context: subject && "named" })}
      subtitle={formatDayAndTime(entry.createdAt, nowMs)}
      trailing={
        <Text variant="label" color={isCredit ? "successText" : "text"} isLeftToRight>
          {(isCredit ? "+" : "−") + formatNumber(Math.abs(entry.delta))}
        </Text>
      }
      onPress={GIFT_REASONS.includes(entry.reason) ? openReservation : undefined}
    />
  );
}

function EarningRulesSheet({ onClose }) {
  const { t } = useTranslation("rewards");
  const { pointsPerRide, lbpPerPoint, referralPoints } = useConfig();

  return (
    <ModalSheet
      title={t("earning.title")}
      onClose={onClose}
      footer={<Button title={t("common:actions.done")} variant="secondary" onPress={onClose} />}
    >
      <RowList>
        <ListRow
          icon="navigate"
          title={t("earning.rideTitle", { points: formatPoints(pointsPerRide) })}
          subtitle={t("earning.rideMessage", { amount: formatCurrency(lbpPerPoint) })}
        />
        <ListRow
          icon="people"
          title={t("earning.referralTitle", { points: formatPoints(referralPoints) })}
          subtitle={t("earning.referralMessage")}
        />
        <ListRow icon="gift" title={t("earning.giftTitle")} subtitle={t("earning.giftMessage")} />
      </RowList>
    </ModalSheet>
  );
}

export default function PointsTab({ user, ledger, gifts }) {
  const { t } = useTranslation("rewards");
  const nowMs = useServerNow();
  const [areRulesOpen, setAreRulesOpen] = useState(false);

  return (
    <>
      <PagedList
        list={ledger}
        ListHeaderComponent={
          <Column gap="gap">
            <BalanceCard pointsBalance={user.pointsBalance} gifts={gifts} />
            <PointsOnHoldBanner points={ledger.currentData?.pages[0].pointsOnHold} />
            <InviteRow inviteCode={user.inviteCode} />
            <Divider />
            <ListHeading
              title={t("ledger.title")}
              action={{
                title: t("earning.open"),
                icon: "help-circle",
                onPress: () => setAreRulesOpen(true),
              }}
            />
          </Column>
        }
        renderItem={({ item }) => <LedgerRow entry={item} nowMs={nowMs} />}
        hasDividers
        ListEmptyComponent={
          <QueryContent query={ledger} isCompact>
            {() => (
              <EmptyState
                illustration={<PointsIllustration width={140} />}
                title={t("ledger.emptyTitle")}
                message={t("ledger.emptyMessage")}
              />
            )}
          </QueryContent>
        }
      />
      {areRulesOpen && <EarningRulesSheet onClose={() => setAreRulesOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  balanceCard: { paddingVertical: SPACING.medium },
  missingPoints: { flexShrink: 0 },
  inviteCode: { letterSpacing: 3 },
});
