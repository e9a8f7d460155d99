import { useTranslation } from "react-i18next";
import { ReservationState } from "../../../api/generated/enums";
import GiftPicture from "../../../components/art/GiftPicture";
import ListRow from "../../../components/lists/ListRow";
import Badge from "../../../components/status/Badge";
import { formatPoints, getLocalizedText } from "../../../utils/format";

const STATE_TONES = {
  [ReservationState.RESERVED]: "success",
  [ReservationState.COLLECTED]: "info",
  [ReservationState.CANCELLED]: "neutral",
  [ReservationState.EXPIRED]: "warning",
};

export default function ReservationSummary({ reservation, state, ...rowProps }) {
  const { t } = useTranslation("rewards");
  return (
    <ListRow
      leading={<GiftPicture gift={reservation.gift} />}
      title={getLocalizedText(reservation.gift.name)}
      subtitle={formatPoints(reservation.costPoints)}
      trailing={<Badge title={t(`states.${state}`)} tone={STATE_TONES[state]} />}
      {...rowProps}
    />
  );
}
