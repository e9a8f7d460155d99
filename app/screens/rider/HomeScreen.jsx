import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import MapScreen from "../../components/MapScreen";
import Text from "../../components/Text";
import OwnPositionMarker from "../../components/map/OwnPositionMarker";
import { selectOwnPosition } from "../../store/core/locationSlice";

export default function HomeScreen() {
  const { t } = useTranslation("rider");
  const position = useSelector(selectOwnPosition);
  return (
    <MapScreen
      header={{ navigationButton: "menu" }}
      map={{ focus: [position] }}
      mapContent={position && <OwnPositionMarker coordinate={position} />}
    >
      <Text role="heading" variant="heading">
        {t("drawerTitle")}
      </Text>
    </MapScreen>
  );
}
