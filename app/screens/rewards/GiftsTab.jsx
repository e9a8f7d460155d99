import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import GiftPicture from "../../components/art/GiftPicture";
import { GiftStallIllustration } from "../../components/art/rewardIllustrations";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import PagedList from "../../components/lists/PagedList";
import EmptyState from "../../components/status/EmptyState";
import ProgressBar from "../../components/status/ProgressBar";
import Text from "../../components/text/Text";
import { OPACITY, SPACING } from "../../constants/theme";
import { formatPoints, getLocalizedText } from "../../utils/format";
import { joinDetails } from "../../utils/text";
import GiftSheet from "./GiftSheet";
import ListHeading from "./ListHeading";
import ActiveReservations from "./reservations/ActiveReservations";
import { getGiftStatus } from "./rewardRules";

const PROGRESS_COLORS = {
  affordable: "success",
  unaffordable: "warning",
  outOfStock: "borderStrong",
};

function GiftCard({ gift, pointsBalance, onPress }) {
  const { t } = useTranslation("rewards");
  const status = getGiftStatus(gift, pointsBalance);
  const isInStock = status !== "outOfStock";

  return (
    <Card testID={`gift-${gift.id}`} onPress={onPress} style={styles.card}>
      <View style={!isInStock && styles.unavailable}>
        <GiftPicture gift={gift} variant="cover" />
      </View>
      <Column gap="tiny" style={styles.details}>
        <Column style={styles.description}>
          <Text variant="label" numberOfLines={2}>
            {getLocalizedText(gift.name)}
          </Text>
          {isInStock ? (
            <Text variant="caption">
              {joinDetails(
                t("gift.stock", { count: gift.stock }),
                t("gift.storeCount", { count: gift.pickupStores.length }),
              )}
            </Text>
          ) : (
            <Text variant="caption" weight="medium" color="dangerText">
              {t("gift.outOfStock")}
            </Text>
          )}
        </Column>
        <Text variant="label" weight="bold" color={isInStock ? "brandText" : "textSecondary"}>
          {formatPoints(gift.costPoints)}
        </Text>
        <ProgressBar fraction={pointsBalance / gift.costPoints} color={PROGRESS_COLORS[status]} />
      </Column>
    </Card>
  );
}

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
  // With `flex: 1`, the last card of an odd count would fill both columns.
  card: { width: "48.2%", gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
  unavailable: { opacity: OPACITY.disabled },
  details: { flexGrow: 1, padding: SPACING.gap },
  description: { flexGrow: 1 },
  row: { justifyContent: "space-between" },
});
