import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import { useServices } from "../../../hooks/useServices";
import { selectOwnPosition } from "../../../store/core/locationSlice";
import { calculateDistanceMeters } from "../../../utils/distance";

const NEAR_RADIUS_METERS = 100;

function selectIsNear(state, coordinate) {
  const position = selectOwnPosition(state);
  return Boolean(position) && calculateDistanceMeters(position, coordinate) < NEAR_RADIUS_METERS;
}

/**
 * The footer links after the driver taps Arrived. A driver may tap it early, so Navigate stays
 * available until the phone is within NEAR_RADIUS_METERS of `coordinate`.
 */
export default function ArrivalLinks({ coordinate, children }) {
  const { t } = useTranslation("driver");
  const { links } = useServices();
  const isNear = useSelector((state) => selectIsNear(state, coordinate));
  return (
    <Row justify="space-evenly" canWrap style={styles.row}>
      {!isNear && (
        <Button
          title={t("job.navigate")}
          icon="navigate"
          variant="link"
          isCompact
          onPress={() => links.openDirections(coordinate)}
        />
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
});
