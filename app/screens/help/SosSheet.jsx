import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { RideState, Role } from "../../api/generated/enums";
import TukTukSide from "../../components/art/TukTukSide";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import Row from "../../components/layout/Row";
import ListRow from "../../components/lists/ListRow";
import ModalSheet from "../../components/overlays/ModalSheet";
import Plate from "../../components/people/Plate";
import Banner from "../../components/status/Banner";
import { useServices } from "../../hooks/useServices";
import { selectCanLocate } from "../../store/core/locationSlice";
import { selectUser } from "../../store/core/sessionSlice";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import { describeVehicle } from "../../utils/rideText";
import EmergencyNumbers from "./EmergencyNumbers";
import NoLocationBanner from "./NoLocationBanner";
import { buildEmergencyMessage, describeLocation } from "./emergencyLocation";
import { useOwnLocation } from "./useOwnLocation";

/** Returns the driver and vehicle of the accepted ride that the user is on, in either role. */
function selectRideDriver(state) {
  const ride = selectActiveRide(state, Role.DRIVER) ?? selectActiveRide(state, Role.RIDER);
  return ride && ride.state !== RideState.REQUESTED ? ride.driver : null;
}

export default function SosSheet({ onClose }) {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const { links } = useServices();
  const { position, address } = useOwnLocation();
  const canLocate = useSelector(selectCanLocate);
  const driver = useSelector(selectRideDriver);
  const isRegistered = Boolean(useSelector(selectUser)?.name);

  function shareLocation() {
    links.shareText(buildEmergencyMessage({ position, address, plate: driver?.plate }));
  }

  function openHelp() {
    onClose();
    navigation.navigate("EmergencyHelp");
  }

  const actions = (
    <Row gap="small" canWrap>
      {position && (
        <Button
          title={t("sos.shareLocation")}
          variant="secondary"
          onPress={shareLocation}
          style={styles.action}
        />
      )}
      {isRegistered && (
        <Button
          title={t("sos.getHelp")}
          variant="secondary"
          onPress={openHelp}
          style={styles.action}
        />
      )}
    </Row>
  );

  return (
    <ModalSheet
      title={t("sos.title")}
      subtitle={
        position
          ? t("sos.location", { location: describeLocation({ position, address }) })
          : t("sos.landmarkAdvice")
      }
      onClose={onClose}
      footer={(position || isRegistered) && actions}
    >
      <EmergencyNumbers />
      {driver && (
        <Card variant="panel">
          <ListRow
            leading={<TukTukSide color={driver.vehicleColour} width={56} />}
            title={driver.name}
            subtitle={describeVehicle(driver)}
            trailing={<Plate plate={driver.plate} />}
          />
        </Card>
      )}
      {canLocate && !position && (
        <Banner icon="location" tone="neutral" message={t("sos.locating")} />
      )}
      {!canLocate && <NoLocationBanner />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
