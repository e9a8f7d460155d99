import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SIZES, SPACING } from "../../constants/theme";
import { ShowDialogContext } from "../../hooks/useConfirm";
import { useScrollOverflow } from "../../hooks/useScrollOverflow";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import Button from "../buttons/Button";
import DoubleTapGuard from "../buttons/DoubleTapGuard";
import Footer from "../layout/Footer";
import IconDisc from "../text/IconDisc";
import Text from "../text/Text";
import OverlaySosButton from "./OverlaySosButton";

// iOS cannot present a dialog while the previous one fades out, as after a retry that fails at once.
const ANIMATION_TYPE = Platform.OS === "ios" ? "none" : "fade";

function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  hasTapGuard,
  onResolve,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [hasOverflow, scrollProps] = useScrollOverflow();
  // A modal is a separate native root, which does not inherit the app's direction.
  const { DirectionRoot } = useServices().layoutDirection;
  const confirmButton = (
    <Button
      title={confirmLabel}
      variant={isDestructive ? "danger" : "primary"}
      onPress={() => onResolve(true)}
    />
  );
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={() => onResolve(false)}
    >
      <DirectionRoot>
        <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
          <View
            style={[
              styles.dialog,
              {
                marginTop: top + SIZES.header - SPACING.gutter,
                marginBottom: bottom,
                backgroundColor: colors.surface,
                borderColor: colors.border,
              },
            ]}
          >
            <ScrollView
              {...scrollProps}
              tabIndex={hasOverflow ? 0 : undefined}
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <IconDisc name={icon} tone={isDestructive ? "danger" : "neutral"} size={64} />
              <Text role="heading" variant="heading" isCentered>
                {title}
              </Text>
              <Text color="textSecondary" isCentered>
                {message}
              </Text>
            </ScrollView>
            <Footer hasDivider={hasOverflow}>
              {hasTapGuard ? <DoubleTapGuard>{confirmButton}</DoubleTapGuard> : confirmButton}
              <Button
                title={cancelLabel ?? t("actions.cancel")}
                variant="secondary"
                onPress={() => onResolve(false)}
              />
            </Footer>
          </View>
          <OverlaySosButton onOpen={() => onResolve(false)} />
        </View>
      </DirectionRoot>
    </Modal>
  );
}

/** Shows the dialogs that useConfirm requests, one at a time. */
export default function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [currentDialog] = dialogs;

  const showDialog = useCallback(
    (dialogProps, abortSignal) =>
      new Promise((resolve) => {
        const dialog = { ...dialogProps, onResolve: closeDialog };

        function closeDialog(isConfirmed) {
          setDialogs((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
          resolve(isConfirmed);
        }

        abortSignal.addEventListener("abort", () => closeDialog(false));
        // An open keyboard would cover the dialog's buttons.
        Keyboard.dismiss();
        setDialogs((queue) => [...queue, dialog]);
      }),
    [],
  );

  return (
    <ShowDialogContext value={showDialog}>
      {children}
      {currentDialog && <Dialog {...currentDialog} />}
    </ShowDialogContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "center", padding: SPACING.gutter },
  content: {
    alignItems: "center",
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.small,
  },
  dialog: {
    flexShrink: 1,
    paddingTop: SPACING.large,
    paddingBottom: SPACING.gutter,
    borderRadius: RADII.dialog,
    borderWidth: 1,
  },
});
