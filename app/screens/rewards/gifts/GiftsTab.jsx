import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import GiftStallIllustration from "../../../components/art/GiftStallIllustration";
import Column from "../../../components/layout/Column";
import PagedList from "../../../components/lists/PagedList";
import EmptyState from "../../../components/status/EmptyState";
import { formatPoints } from "../../../utils/format";
import ListHeading from "../ListHeading";
import ActiveReservations from "../reservations/ActiveReservations";
import GiftCard from "./GiftCard";
import GiftSheet from "./GiftSheet";

export default function GiftsTab({ catalogue, pointsBalance }) {
  const { t } = useTranslation("rewards");
  const navigation = useNavigation();
  // Store the ID and not the gift, so that an open GiftSheet shows a refetched `costPoints` or
  // `stock`.
  const [selectedGiftId, setSelectedGiftId] = useState(null);
  const selectedGift = catalogue.items?.find(({ id }) => id === selectedGiftId);

  function openReservation({ id: reservationId }) {
    setSelectedGiftId(null);
    navigation.navigate("Reservation", { reservationId });
  }

  return (
    <>
      <PagedList
        list={catalogue}
        numColumns={2}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <Column gap="gap">
            <ActiveReservations />
            <ListHeading
              title={t("catalogue.title")}
              subtitle={t("catalogue.balance", { points: formatPoints(pointsBalance) })}
              action={{
                title: t("reservations.title"),
                icon: "ticket",
                onPress: () => navigation.navigate("Reservations"),
              }}
            />
          </Column>
        }
        renderItem={({ item }) => (
          <GiftCard
            gift={item}
            pointsBalance={pointsBalance}
            onPress={() => setSelectedGiftId(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<GiftStallIllustration />}
            title={t("catalogue.emptyTitle")}
            message={t("catalogue.emptyMessage")}
          />
        }
      />
      {selectedGift && (
        <GiftSheet
          gift={selectedGift}
          pointsBalance={pointsBalance}
          onReserved={openReservation}
          onClose={() => setSelectedGiftId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between" },
});
