import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING } from "../constants/theme";
import { useServices } from "../hooks/useServices";
import Button from "./Button";
import Column from "./Column";
import IconTile from "./IconTile";
import Text from "./Text";

export default function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  // A modal is a separate native root, which does not inherit the app's direction.
  const { DirectionRoot } = useServices().layoutDirection;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <DirectionRoot>
        <View style={styles.backdrop}>
          <Column gap="gutter" style={styles.dialog}>
            <Column gap="small" align="center">
              <IconTile name={icon} tone={isDestructive ? "danger" : "brand"} size={76} isRound />
              <Text role="heading" variant="heading" isCentered>
                {title}
              </Text>
              <Text color="textSecondary" isCentered>
                {message}
              </Text>
            </Column>
            <Column gap="small">
              <Button
                title={confirmLabel}
                variant={isDestructive ? "danger" : "primary"}
                onPress={() => onAnswer(true)}
              />
              <Button
                title={cancelLabel ?? t("actions.cancel")}
                variant="secondary"
                onPress={() => onAnswer(false)}
              />
            </Column>
          </Column>
        </View>
      </DirectionRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: "center",
    padding: SPACING.large,
    backgroundColor: COLORS.backdrop,
  },
  dialog: {
    padding: SPACING.gutter,
    paddingTop: SPACING.large,
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.surface,
  },
});
