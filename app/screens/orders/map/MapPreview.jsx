import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "../../../components/buttons/IconButton";
import MapCanvas from "../../../components/map/MapCanvas";
import { RADII, SPACING } from "../../../constants/theme";
import OrderMarkers, { getMapFocus } from "./OrderMarkers";

/** @import { StoreDelivery } from "../../../api/generated/types" */

/** @param {{ orders: StoreDelivery[] }} props */
export default function MapPreview({ orders, onExpand }) {
  const { t } = useTranslation("orders");
  return (
    <View style={styles.frame}>
      <MapCanvas
        focus={getMapFocus(orders)}
        followedJobs={orders}
        topInset={SPACING.gap}
        isInteractive={false}
      >
        <OrderMarkers orders={orders} />
      </MapCanvas>
      <IconButton
        icon="expand"
        label={t("map.expand")}
        variant="floating"
        onPress={onExpand}
        style={styles.expandButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 170, borderRadius: RADII.banner, overflow: "hidden" },
  expandButton: { position: "absolute", top: SPACING.small, end: SPACING.small },
});
