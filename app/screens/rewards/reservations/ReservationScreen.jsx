import QRCode from "qrcode";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, Svg, SvgXml } from "react-native-svg";
import { useSelector } from "react-redux";
import {
  useCancelReservationMutation,
  useGetReservationQuery,
} from "../../../api/generated/endpoints";
import { ReservationState } from "../../../api/generated/enums";
import {
  OpenGiftIllustration,
  RefundIllustration,
} from "../../../components/art/rewardIllustrations";
import Button from "../../../components/buttons/Button";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import IconButton from "../../../components/buttons/IconButton";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import ListRow from "../../../components/lists/ListRow";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { useServerNow } from "../../../hooks/useServerNow";
import { useServices } from "../../../hooks/useServices";
import { useTheme } from "../../../hooks/useTheme";
import { selectReservation } from "../../../store/rewards/reservationsSlice";
import { formatDate, formatTime } from "../../../utils/dates";
import { formatPoints } from "../../../utils/format";
import { formatQrToken } from "../../../utils/qrToken";
import { getReservationState } from "../rewardRules";
import ReservationSummary from "./ReservationSummary";

const CODE_SIZE = 224;
const CODE_OPTIONS = { type: "svg", errorCorrectionLevel: "Q", margin: 2 };

function ReservationCode({ qrToken }) {
  const { t } = useTranslation("rewards");
  const [codeXml, setCodeXml] = useState(null);

  useEffect(() => {
    QRCode.toString(qrToken, CODE_OPTIONS, (_error, xml) => setCodeXml(xml));
  }, [qrToken]);

  return (
    <Column align="center">
      <View accessible role="img" aria-label={t("reservation.qrCode")} style={styles.code}>
        <SvgXml xml={codeXml} width={CODE_SIZE} height={CODE_SIZE} />
      </View>
      <Text variant="heading" isLeftToRight isCentered selectable style={styles.token}>
        {formatQrToken(qrToken)}
      </Text>
      <Text variant="secondary" isCentered>
        {t("reservation.instruction")}
      </Text>
    </Column>
  );
}

/** Replaces the QR code of a reservation that has ended in `state`. */
function ReservationOutcome({ reservation: { collectedAt, costPoints }, state }) {
  const { t } = useTranslation("rewards");
  const isCollected = state === ReservationState.COLLECTED;
  return (
    <EmptyState
      illustration={isCollected ? <OpenGiftIllustration /> : <RefundIllustration />}
      title={t(`outcomes.${state}`)}
      message={
        isCollected
          ? t("outcomes.collectedAt", {
              date: formatDate(collectedAt),
              time: formatTime(collectedAt),
            })
          : t("outcomes.refund", { points: formatPoints(costPoints) })
      }
    />
  );
}

function DashedDivider() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line x2="100%" y1="1" y2="1" stroke={colors.border} strokeWidth="2" strokeDasharray="6 4" />
    </Svg>
  );
}

function ReservationDetails({ reservation, state }) {
  const { t } = useTranslation("rewards");
  const { links } = useServices();
  const { store, qrToken, expiresAt } = reservation;
  const isReserved = state === ReservationState.RESERVED;

  return (
    <Card style={styles.details}>
      <ReservationSummary reservation={reservation} state={state} />
      <DashedDivider />
      {isReserved ? (
        <ReservationCode qrToken={qrToken} />
      ) : (
        <ReservationOutcome reservation={reservation} state={state} />
      )}
      <DashedDivider />
      <ListRow
        icon="storefront"
        title={store.name}
        subtitle={isReserved && t("reservation.collectBy", { date: formatDate(expiresAt) })}
        trailing={
          isReserved && (
            <IconButton
              icon="navigate"
              variant="neutral"
              label={t("reservation.directions")}
              onPress={() => links.openDirections(store)}
            />
          )
        }
      />
    </Card>
  );
}

function CancelReservationButton({ reservation }) {
  const { t } = useTranslation("rewards");
  const points = formatPoints(reservation.costPoints);
  const cancelReservation = useDestructiveCommand(useCancelReservationMutation(), {
    dialog: {
      icon: "gift",
      title: t("cancellation.title"),
      message: t("cancellation.message", { points }),
      confirmLabel: t("cancellation.confirm"),
      cancelLabel: t("cancellation.keep"),
    },
  });

  return (
    <Button
      title={t("cancellation.open", { points })}
      variant="dangerTint"
      isLoading={cancelReservation.isPending}
      onPress={() => cancelReservation.send({ reservationId: reservation.id })}
    />
  );
}

export default function ReservationScreen({ navigation, route }) {
  const { t } = useTranslation("rewards");
  const { reservationId } = route.params;
  const nowMs = useServerNow();
  const reservation = useSelector((state) => selectReservation(state, reservationId));
  const reservationQuery = useGetReservationQuery(
    { reservationId },
    { skip: Boolean(reservation) },
  );
  const state = reservation && getReservationState(reservation, nowMs);

  const footer =
    state === ReservationState.RESERVED ? (
      <CancelReservationButton reservation={reservation} />
    ) : (
      <Button title={t("common:actions.done")} onPress={navigation.goBack} />
    );

  return (
    <Screen
      header={{ title: t("reservation.title") }}
      footer={reservation && <DoubleTapGuard>{footer}</DoubleTapGuard>}
    >
      <QueryContent query={{ ...reservationQuery, currentData: reservation }}>
        {() => <ReservationDetails reservation={reservation} state={state} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    width: CODE_SIZE,
    height: CODE_SIZE,
    marginBottom: SPACING.small,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
  token: { letterSpacing: 2 },
  details: { paddingVertical: SPACING.medium, borderRadius: RADII.banner },
});
