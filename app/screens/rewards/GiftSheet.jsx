import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useReserveGiftMutation } from "../../api/generated/endpoints";
import GiftPicture from "../../components/art/GiftPicture";
import Button from "../../components/buttons/Button";
import RadioGroup from "../../components/forms/RadioGroup";
import ListRow from "../../components/lists/ListRow";
import ModalSheet from "../../components/overlays/ModalSheet";
import Text from "../../components/text/Text";
import { useCommand } from "../../hooks/useCommand";
import { useConfig } from "../../hooks/useConfig";
import { playHaptic } from "../../services/haptics";
import { selectOwnPosition } from "../../store/core/locationSlice";
import { formatDistance, formatPoints, getLocalizedText } from "../../utils/format";
import { joinDetails } from "../../utils/text";
import { getGiftStatus, sortStoresByDistance } from "./rewardRules";
import { useShareInvite } from "./useShareInvite";

function PickupStoreChoice({ stores, selectedId, onSelect }) {
  const { t } = useTranslation("rewards");
  const options = stores.map(({ id, name, distanceMeters }) => ({
    value: id,
    title: name,
    trailing: distanceMeters !== undefined && (
      <Text variant="secondary">{formatDistance(distanceMeters)}</Text>
    ),
  }));

  return (
    <RadioGroup
      label={t("gift.storeChoice")}
      options={options}
      value={selectedId}
      onChange={onSelect}
    />
  );
}

export default function GiftSheet({ gift, pointsBalance, onReserved, onClose }) {
  const { t } = useTranslation("rewards");
  const { reservationLifetimeDays } = useConfig();
  const shareInvite = useShareInvite();
  const { id: giftId, costPoints, stock } = gift;
  // Keep the position from mount. A later fix could reorder `pickupStores`, and so change the
  // default `store` just before the tap on Reserve.
  const [initialPosition] = useState(useSelector(selectOwnPosition));
  const pickupStores = sortStoresByDistance(gift.pickupStores, initialPosition);
  const [selectedStoreId, setSelectedStoreId] = useState(null);
  const store = pickupStores.find(({ id }) => id === selectedStoreId) ?? pickupStores[0];

  const reserveGift = useCommand(useReserveGiftMutation(), {
    onSuccess: (reservation) => {
      playHaptic("success");
      onReserved(reservation);
    },
  });
  // A socket event can lower `pointsBalance` before `reserveGift` responds, which would briefly
  // show the gift as `unaffordable`.
  const status = reserveGift.isPending ? "affordable" : getGiftStatus(gift, pointsBalance);

  const footers = {
    affordable: (
      <Button
        title={t("gift.reserve", { points: formatPoints(costPoints) })}
        isLoading={reserveGift.isPending}
        onPress={() => reserveGift.send({ giftId, body: { storeId: store.id, costPoints } })}
      />
    ),
    unaffordable: (
      <Button
        title={t("gift.invite")}
        icon="share-social"
        variant="secondary"
        onPress={shareInvite}
      />
    ),
    outOfStock: <Button title={t("gift.browseOthers")} variant="secondary" onPress={onClose} />,
  };

  return (
    <ModalSheet
      title={getLocalizedText(gift.name)}
      subtitle={joinDetails(
        formatPoints(costPoints),
        stock > 0 && t("gift.stock", { count: stock }),
      )}
      footer={footers[status]}
      onClose={onClose}
    >
      <GiftPicture gift={gift} variant="hero" />
      {status === "unaffordable" && (
        <ListRow
          icon="lock-closed"
          role="status"
          title={t("gift.missingPoints", { points: formatPoints(costPoints - pointsBalance) })}
          subtitle={t("gift.missingPointsMessage")}
        />
      )}
      {status === "outOfStock" ? (
        <ListRow
          icon="cube"
          role="status"
          title={t("gift.outOfStock")}
          subtitle={t("gift.outOfStockMessage")}
        />
      ) : (
        <PickupStoreChoice
          stores={pickupStores}
          selectedId={store.id}
          onSelect={setSelectedStoreId}
        />
      )}
      {status === "affordable" && (
        <Text variant="caption">{t("gift.terms", { count: reservationLifetimeDays })}</Text>
      )}
    </ModalSheet>
  );
}
