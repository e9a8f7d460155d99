import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useReserveGiftMutation } from "../../../api/generated/endpoints";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import GiftPicture from "../../../components/GiftPicture";
import ModalSheet from "../../../components/ModalSheet";
import Text from "../../../components/Text";
import { useCommand } from "../../../hooks/useCommand";
import { useConfig } from "../../../hooks/useConfig";
import { playHaptic } from "../../../services/haptics";
import { selectOwnPosition } from "../../../store/core/locationSlice";
import { formatPoints, getLocalizedText } from "../../../utils/format";
import { joinDetails } from "../../../utils/text";
import { calculateMissingPoints, sortStoresByDistance } from "../rewardRules";
import PickupStoreChoice from "./PickupStoreChoice";

export default function GiftSheet({ gift, pointsBalance, onReserved, onClose }) {
  const { t } = useTranslation("rewards");
  const { reservationLifetimeDays } = useConfig();
  const { id: giftId, costPoints, stock } = gift;
  // A later GPS fix must not change the preselected store just before the member taps Reserve.
  const [initialPosition] = useState(useSelector(selectOwnPosition));
  const pickupStores = sortStoresByDistance(gift.pickupStores, initialPosition);
  const [selectedStoreId, setSelectedStoreId] = useState(null);
  const store = pickupStores.find(({ id }) => id === selectedStoreId) ?? pickupStores[0];
  const missingPoints = calculateMissingPoints(gift, pointsBalance);

  const reserveGift = useCommand(useReserveGiftMutation(), {
    onSuccess: (reservation) => {
      playHaptic("success");
      onReserved(reservation);
    },
  });

  function renderFooter() {
    // The lower balance can arrive by socket before the reservation's response.
    if (reserveGift.isPending || (stock > 0 && missingPoints === 0)) {
      return (
        <Button
          title={t("gift.reserve", { points: formatPoints(costPoints) })}
          isLoading={reserveGift.isPending}
          onPress={() => reserveGift.send({ giftId, body: { storeId: store.id, costPoints } })}
        />
      );
    }
    if (stock === 0) {
      return (
        <Banner
          icon="cube"
          tone="neutral"
          title={t("gift.outOfStock")}
          message={t("gift.outOfStockMessage")}
        />
      );
    }
    return (
      <Banner
        icon="lock-closed"
        tone="brand"
        title={t("gift.missingPoints", { points: formatPoints(missingPoints) })}
        message={t("gift.missingPointsMessage")}
      />
    );
  }

  return (
    <ModalSheet
      title={getLocalizedText(gift.name)}
      subtitle={joinDetails(
        formatPoints(costPoints),
        stock > 0 && t("gift.stock", { count: stock }),
      )}
      footer={renderFooter()}
      onClose={onClose}
    >
      <GiftPicture gift={gift} variant="hero" />
      <PickupStoreChoice
        stores={pickupStores}
        selectedId={store.id}
        onSelect={setSelectedStoreId}
      />
      <Text variant="caption">{t("gift.terms", { count: reservationLifetimeDays })}</Text>
    </ModalSheet>
  );
}
