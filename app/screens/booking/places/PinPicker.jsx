import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useReverseGeocodeQuery } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Pin from "../../../components/map/Pin";
import MapScreen from "../../../components/screen/MapScreen";
import ErrorState from "../../../components/status/ErrorState";
import Text from "../../../components/text/Text";
import { DEFAULT_MAP_CENTER } from "../../../constants/map";
import PinAddress from "./PinAddress";
import { getCoordinate } from "./places";

const ADDRESS_HEIGHT = 76;

/** A screen whose map moves under a fixed pin. `kind` is `pickup`, `destination` or `saved`. */
export default function PinPicker({ kind, initialCenter, onConfirm }) {
  const { t } = useTranslation("places");
  const { fontScale } = useWindowDimensions();
  const focus = initialCenter ?? DEFAULT_MAP_CENTER;
  const [center, setCenter] = useState(focus);
  const [isMoving, setIsMoving] = useState(false);
  const { currentData, error, isFetching, refetch } = useReverseGeocodeQuery(
    getCoordinate(center),
    { refetchOnMountOrArgChange: false },
  );
  const address = isMoving ? undefined : currentData;

  function handleCenterChange(coordinate) {
    setCenter(coordinate);
    setIsMoving(false);
  }

  return (
    <MapScreen
      map={{
        focus: [focus],
        centerOverlay: <Pin kind={kind} />,
        onMoveStart: () => setIsMoving(true),
        onCenterChange: handleCenterChange,
      }}
      isCollapsible={false}
      footer={
        <Button
          title={t(`pin.${kind}.confirm`)}
          isDisabled={!address?.isCovered}
          onPress={() => onConfirm(address)}
        />
      }
    >
      <Column>
        <Text role="heading" variant="heading">
          {t(`pin.${kind}.title`)}
        </Text>
        <Text variant="secondary">{t("pin.hint")}</Text>
      </Column>
      {/* The height is the same for an address, a pending lookup and an error. Resizing the
          sheet would move the map's centre, and so change `center`. */}
      <View style={[styles.address, { height: ADDRESS_HEIGHT * Math.max(fontScale, 1) }]}>
        {error && !isFetching && !currentData ? (
          <ErrorState error={error} onRetry={refetch} isCompact />
        ) : (
          <PinAddress address={address} />
        )}
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  address: { justifyContent: "center" },
});
