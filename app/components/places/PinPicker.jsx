import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useReverseGeocodeQuery } from "../../api/generated/endpoints";
import { DEFAULT_MAP_CENTER } from "../../constants/map";
import { useLiveRegion } from "../../hooks/useLiveRegion";
import { getLocalizedText } from "../../utils/format";
import Button from "../buttons/Button";
import Card from "../layout/Card";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Pin from "../map/Pin";
import MapScreen from "../screen/MapScreen";
import Banner from "../status/Banner";
import ErrorState from "../status/ErrorState";
import IconDisc from "../text/IconDisc";
import Text from "../text/Text";
import { getCoordinate } from "./places";

const ADDRESS_HEIGHT = 76;

/** Describes the point under the pin. `address` is undefined while it is being resolved. */
function PinAddress({ address }) {
  const { t } = useTranslation("places");
  const liveRegionProps = useLiveRegion(address?.isCovered && getLocalizedText(address.names));
  if (address && !address.isCovered) {
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        title={t("uncovered")}
        message={t("pin.uncoveredMessage")}
      />
    );
  }
  return (
    <Card variant="panel" {...liveRegionProps}>
      <Row>
        <IconDisc name="location" tone="surface" />
        <Column isFlexible>
          <Text variant="label" color={address ? "text" : "textSecondary"} numberOfLines={1}>
            {address ? getLocalizedText(address.names) : t("pin.resolving")}
          </Text>
          {address && (
            <Text variant="secondary" numberOfLines={1}>
              {getLocalizedText(address.areas)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

/** A screen whose map moves under a fixed pin. `kind` is a key of Pin's PIN_KINDS. */
export default function PinPicker({ kind, initialCenter, isLoading, onConfirm }) {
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
          isLoading={isLoading}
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
