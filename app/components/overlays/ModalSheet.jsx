import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { createContext, useContext, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useIsNewlyMounted } from "../../hooks/useIsNewlyMounted";
import { useScrollOverflow } from "../../hooks/useScrollOverflow";
import { useTheme } from "../../hooks/useTheme";
import Column from "../layout/Column";
import Footer from "../layout/Footer";
import Text from "../text/Text";
import OverlaySosButton from "./OverlaySosButton";
import SheetContent, { SHEET_HANDLE_HEIGHT, SHEET_PROPS } from "./SheetContent";

// The index runs from -1 (closed) to 0 (open), and drops below 0 when an open sheet is resized.
const OPAQUE_BACKDROP_INDEX = -0.7;
const OPEN_INDEX = 0;

const SetSheetCountContext = createContext(null);

/**
 * Hosts the modal sheets, and hides `children` from screen readers while one is open. React
 * Native's View ignores `aria-modal`, and `accessibilityViewIsModal` exists only on iOS.
 */
export function ModalSheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <Column isFlexible collapsable={false} aria-hidden={sheetCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNewlyMounted = useIsNewlyMounted();
  return (
    <>
      <BottomSheetBackdrop
        {...backdropProps}
        style={[backdropProps.style, { backgroundColor: colors.backdrop }]}
        opacity={1}
        appearsOnIndex={OPAQUE_BACKDROP_INDEX}
        disappearsOnIndex={-1}
        pressBehavior={isNewlyMounted ? OPEN_INDEX : "close"}
        accessibilityLabel={t("actions.close")}
        accessibilityHint={t("closeSheetHint")}
      />
      <OverlaySosButton />
    </>
  );
}

/**
 * A sheet above the whole app, shown while it is mounted. The backdrop, a swipe down, Android's
 * back button and the opening of another screen call `onClose`. It dismisses the keyboard and does
 * not avoid it, so `children` must have no text input.
 */
export default function ModalSheet({ title, subtitle, footer, onClose, children }) {
  const sheetRef = useRef(null);
  const setSheetCount = useContext(SetSheetCountContext);
  // Undefined for the sheets of OverlayProvider, which belong to no screen.
  const navigation = useContext(NavigationContext);
  const { height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [hasOverflow, scrollProps] = useScrollOverflow();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);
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
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={{ maxHeight: height - top - SHEET_HANDLE_HEIGHT - SIZES.header, paddingBottom }}
        scrollProps={scrollProps}
        footer={footer && <Footer hasDivider={hasOverflow}>{footer}</Footer>}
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
