import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import GiftPicture from "../../components/art/GiftPicture";
import { GiftStallIllustration } from "../../components/art/rewardIllustrations";
import Touchable from "../../components/buttons/Touchable";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import PagedList from "../../components/lists/PagedList";
import EmptyState from "../../components/status/EmptyState";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { OPACITY, RADII, SPACING } from "../../constants/theme";
import { formatPoints, getLocalizedText } from "../../utils/format";
import { navigateWhenFocused } from "../../utils/navigation";
import { joinDetails } from "../../utils/text";
import GiftSheet from "./GiftSheet";
import ListHeading from "./ListHeading";
import ActiveReservations from "./reservations/ActiveReservations";
import { getGiftStatus } from "./rewardRules";

function GiftCard({ gift, pointsBalance, onPress }) {
  const { t } = useTranslation("rewards");
  const status = getGiftStatus(gift, pointsBalance);
  const isInStock = status !== "outOfStock";

  return (
    <Touchable testID={`gift-${gift.id}`} onPress={onPress} style={styles.card}>
      <View style={[styles.picture, !isInStock && styles.unavailable]}>
        <GiftPicture gift={gift} variant="cover" />
      </View>
      <Column>
        <Text variant="label" numberOfLines={2}>
          {getLocalizedText(gift.name)}
        </Text>
        <Row gap="tiny">
          {status === "unaffordable" && <Icon name="lock-closed" size={13} color="textSecondary" />}
          <Text variant="chip" color={status === "affordable" ? "successText" : "textSecondary"}>
            {formatPoints(gift.costPoints)}
          </Text>
        </Row>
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
    </Touchable>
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
    navigateWhenFocused(navigation, () => navigation.navigate("Reservation", { reservationId }));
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
  card: {
    width: "48%",
    justifyContent: "flex-start",
    gap: SPACING.small,
    paddingBottom: SPACING.small,
  },
  picture: { borderRadius: RADII.card, overflow: "hidden" },
  unavailable: { opacity: OPACITY.disabled },
  row: { justifyContent: "space-between" },
});
