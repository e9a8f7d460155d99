import { BottomSheetBackdrop, BottomSheetModal } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, SPACING } from "../../constants/theme";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import Column from "../layout/Column";
import Text from "../text/Text";
import SheetContent, { SHEET_HANDLE_HEIGHT, SHEET_PROPS } from "./SheetContent";

// The index runs from -1 (closed) to 0 (open), and drops below 0 when an open sheet is resized.
const OPAQUE_BACKDROP_INDEX = -0.7;

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[backdropProps.style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={OPAQUE_BACKDROP_INDEX}
      disappearsOnIndex={-1}
      accessibilityLabel={t("actions.close")}
      accessibilityHint={t("closeSheetHint")}
    />
  );
}

/**
 * A sheet above the whole app, shown while it is mounted. The backdrop, a swipe down and
 * Android's back button call `onClose`.
 */
export default function ModalSheet({ title, subtitle, footer, onClose, children }) {
  const sheetRef = useRef(null);
  const { height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
  }, []);

  useHardwareBack(() => sheetRef.current.dismiss());

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...SHEET_PROPS}
      stackBehavior="push"
      backdropComponent={Backdrop}
      onDismiss={onClose}
    >
      <SheetContent
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        maxHeight={height - top - SHEET_HANDLE_HEIGHT - SPACING.large}
        footer={footer}
      >
        <Column>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        </Column>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
});
