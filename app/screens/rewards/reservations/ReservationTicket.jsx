import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Line, Svg } from "react-native-svg";
import { ReservationState } from "../../../api/generated/enums";
import IconButton from "../../../components/buttons/IconButton";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/lists/ListRow";
import { RADII, SPACING } from "../../../constants/theme";
import { useServices } from "../../../hooks/useServices";
import { useTheme } from "../../../hooks/useTheme";
import { formatDate } from "../../../utils/dates";
import ReservationCode from "./ReservationCode";
import ReservationOutcome from "./ReservationOutcome";
import ReservationSummary from "./ReservationSummary";

function DashedDivider() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line x2="100%" y1="1" y2="1" stroke={colors.border} strokeWidth="2" strokeDasharray="6 4" />
    </Svg>
  );
}

export default function ReservationTicket({ reservation, state }) {
  const { t } = useTranslation("rewards");
  const { links } = useServices();
  const { store, qrToken, expiresAt } = reservation;
  const isReserved = state === ReservationState.RESERVED;

  return (
    <Card style={styles.ticket}>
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
        tone="brand"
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

const styles = StyleSheet.create({
  ticket: { paddingVertical: SPACING.medium, borderRadius: RADII.banner },
});
