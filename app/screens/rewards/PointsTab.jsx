import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PointsReason } from "../../api/generated/enums";
import TukTukSide from "../../components/art/TukTukSide";
import { PointsIllustration } from "../../components/art/rewardIllustrations";
import Button from "../../components/buttons/Button";
import ArtworkCard from "../../components/layout/ArtworkCard";
import Column from "../../components/layout/Column";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import ListRow from "../../components/lists/ListRow";
import PagedList from "../../components/lists/PagedList";
import ModalSheet from "../../components/overlays/ModalSheet";
import EmptyState from "../../components/status/EmptyState";
import ProgressBar from "../../components/status/ProgressBar";
import QueryContent from "../../components/status/QueryContent";
import Text from "../../components/text/Text";
import { RADII, SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { useCountUp } from "../../hooks/useCountUp";
import { useServerNow } from "../../hooks/useServerNow";
import { useTheme } from "../../hooks/useTheme";
import { formatDayAndTime } from "../../utils/dates";
import { formatCurrency, formatNumber, formatPoints, getLocalizedText } from "../../utils/format";
import ListHeading from "./ListHeading";
import PointsOnHoldBanner from "./PointsOnHoldBanner";
import { findNextGift } from "./rewardRules";
import { useShareInvite } from "./useShareInvite";

const REASON_TILES = {
  [PointsReason.RIDE]: { icon: "navigate", tone: "brand" },
  [PointsReason.REFERRAL]: { icon: "people", tone: "success" },
  [PointsReason.GIFT_RESERVE]: { icon: "gift", tone: "accent" },
  [PointsReason.GIFT_REFUND]: { icon: "refresh", tone: "info" },
};

const GIFT_REASONS = [PointsReason.GIFT_RESERVE, PointsReason.GIFT_REFUND];

function BalanceCard({ pointsBalance, gifts = [] }) {
  const { t } = useTranslation("rewards");
  const displayedBalance = useCountUp(pointsBalance, 0);
  const nextGift = findNextGift(gifts, pointsBalance);

  return (
    <ArtworkCard artwork={<TukTukSide width={116} />}>
      <Column accessible>
        <Text weight="medium">{t("balance.title")}</Text>
        <Text testID="points-balance" variant="display" numberOfLines={1}>
          {formatNumber(displayedBalance)}
        </Text>
      </Column>
      {nextGift && (
        <Column gap="small">
          <ProgressBar fraction={pointsBalance / nextGift.costPoints} isThick />
          <Column accessible>
            <Text variant="secondary" weight="semiBold" color="text" numberOfLines={1}>
              {getLocalizedText(nextGift.name)}
            </Text>
            <Text variant="secondary" color="text">
              {t("balance.missingPoints", {
                points: formatPoints(nextGift.costPoints - pointsBalance),
              })}
            </Text>
          </Column>
        </Column>
      )}
    </ArtworkCard>
  );
}

function InviteCard({ inviteCode }) {
  const { t } = useTranslation("rewards");
  const { colors } = useTheme();
  const { referralPoints } = useConfig();
  const shareInvite = useShareInvite();

  return (
    <Row gap="small" style={[styles.inviteCard, { borderColor: colors.brand }]}>
      <Column isFlexible align="flex-start">
        <Text variant="caption">{t("invite.title", { points: formatPoints(referralPoints) })}</Text>
        <Text variant="figure" isLeftToRight selectable style={styles.inviteCode}>
          {inviteCode}
        </Text>
      </Column>
      <Button
        title={t("invite.share")}
        icon="share-social"
        variant="secondary"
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
      {...REASON_TILES[entry.reason]}
      title={t(`ledger.reasons.${entry.reason}`, { subject, context: subject && "named" })}
      subtitle={formatDayAndTime(entry.createdAt, nowMs)}
      trailing={
        <Text
          variant="subheading"
          weight="bold"
          color={isCredit ? "successText" : "text"}
          isLeftToRight
        >
          {(isCredit ? "+" : "−") + formatNumber(Math.abs(entry.delta))}
        </Text>
      }
      onPress={GIFT_REASONS.includes(entry.reason) ? openReservation : undefined}
      style={styles.ledgerRow}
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
      <ListRow
        icon="navigate"
        title={t("earning.rideTitle", { points: formatPoints(pointsPerRide) })}
        subtitle={t("earning.rideMessage", { amount: formatCurrency(lbpPerPoint) })}
      />
      <ListRow
        icon="people"
        tone="success"
        title={t("earning.referralTitle", { points: formatPoints(referralPoints) })}
        subtitle={t("earning.referralMessage")}
      />
      <ListRow
        icon="gift"
        tone="accent"
        title={t("earning.giftTitle")}
        subtitle={t("earning.giftMessage")}
      />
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
            <InviteCard inviteCode={user.inviteCode} />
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
        ItemSeparatorComponent={Divider}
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
  inviteCard: {
    padding: SPACING.gap,
    paddingStart: SPACING.medium,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.card,
  },
  inviteCode: { letterSpacing: 3 },
  ledgerRow: { paddingBottom: SPACING.gap },
});
