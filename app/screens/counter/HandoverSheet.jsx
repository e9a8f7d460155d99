import { useTranslation } from "react-i18next";
import GiftPicture from "../../components/art/GiftPicture";
import Button from "../../components/buttons/Button";
import ListRow from "../../components/lists/ListRow";
import ModalSheet from "../../components/overlays/ModalSheet";
import Text from "../../components/text/Text";
import { formatTime } from "../../utils/dates";
import { getLocalizedText } from "../../utils/format";

export default function HandoverSheet({ handovers, onClose }) {
  const { t } = useTranslation("counter");
  return (
    <ModalSheet
      title={t("handovers.title")}
      subtitle={t("handovers.subtitle")}
      footer={<Button title={t("common:actions.done")} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      {handovers.map(({ reservation, member }) => (
        <ListRow
          key={reservation.id}
          accessible
          leading={<GiftPicture gift={reservation.gift} />}
          title={getLocalizedText(reservation.gift.name)}
          subtitle={member.name}
          trailing={<Text variant="secondary">{formatTime(reservation.collectedAt)}</Text>}
        />
      ))}
    </ModalSheet>
  );
}
