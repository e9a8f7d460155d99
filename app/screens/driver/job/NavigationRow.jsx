import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import { useServices } from "../../../hooks/useServices";

/**
 * A button that opens directions to `coordinate` in the maps app, beside the stage's main button.
 */
export default function NavigationRow({ coordinate, ...buttonProps }) {
  const { t } = useTranslation("driver");
  const { links } = useServices();
  return (
    <Row align="stretch">
      <Button
        title={t("job.navigate")}
        icon="navigate"
        variant="secondary"
        onPress={() => links.openDirections(coordinate)}
        style={styles.navigateButton}
      />
      <Button {...buttonProps} style={styles.mainButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  navigateButton: { minWidth: "40%" },
  mainButton: { flex: 1 },
});
