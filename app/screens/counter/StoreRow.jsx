import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";
import GiftPicture from "../../components/art/GiftPicture";
import Button from "../../components/buttons/Button";
import LinkRow from "../../components/lists/LinkRow";
import ListRow from "../../components/lists/ListRow";
import RowList from "../../components/lists/RowList";
import ModalSheet from "../../components/overlays/ModalSheet";
import Text from "../../components/text/Text";
import { useServerNow } from "../../hooks/useServerNow";
import { selectHandoversOfDay } from "../../store/counter/counterSlice";
import { formatTime } from "../../utils/dates";
import { getLocalizedText } from "../../utils/format";

function HandoverSheet({ handovers, onClose }) {
  const { t } = useTranslation("counter");
  return (
    <ModalSheet
      title={t("handovers.title")}
      subtitle={t("handovers.subtitle")}
      footer={<Button title={t("common:actions.done")} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <RowList>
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
      </RowList>
    </ModalSheet>
  );
}

/** The counter's `store`. If there are handovers today, pressing it opens HandoverSheet. */
export default function StoreRow({ store }) {
  const { t } = useTranslation("counter");
  const nowMs = useServerNow();
  const handovers = useSelector((state) => selectHandoversOfDay(state, nowMs), shallowEqual);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (handovers.length === 0) {
    return <ListRow icon="storefront" title={store.name} subtitle={t("storeHint")} />;
  }
  return (
    <>
      <LinkRow
        icon="storefront"
        title={store.name}
        subtitle={t("handovers.count", { count: handovers.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HandoverSheet handovers={handovers} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
