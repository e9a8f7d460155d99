import BottomSheet from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SPACING } from "../../constants/theme";
import { useLayoutHeight } from "../../hooks/useLayoutHeight";
import { useTheme } from "../../hooks/useTheme";
import MapCanvas from "../map/MapCanvas";
import SheetContent, { SHEET_HANDLE_HEIGHT, SHEET_PROPS } from "../overlays/SheetContent";
import ScreenHeader from "./ScreenHeader";

// The sheet adds its content's height as a second snap point.
const COLLAPSED_HEIGHT = 110;
const SNAP_POINTS = [COLLAPSED_HEIGHT];
// A pin extends above its coordinate, and would otherwise reach under the header's buttons.
const PIN_TOP_INSET = 28;

/**
 * A full-size map under a floating header and a bottom sheet that holds `children` and `footer`.
 * `map` holds MapCanvas's props, `mapContent` its markers and routes, and `notice` floats under
 * the header. A collapsed sheet expands when `contentKey` changes. The sheet leaves the header, and
 * at least `minMapFraction` of the window's height, uncovered.
 */
export default function MapScreen({
  header,
  map,
  mapContent,
  notice,
  footer,
  contentKey,
  isCollapsible = true,
  minMapFraction = 0,
  children,
}) {
  const { colors } = useTheme();
  const sheetRef = useRef(null);
  const { height: windowHeight } = useWindowDimensions();
  // An offset of -windowHeight gives an unfocused screen no keyboard padding.
  // `enabled={false}` would keep the last padding.
  const keyboardOffset = useIsFocused() ? 0 : -windowHeight;
  const [screenHeight, measureScreen] = useLayoutHeight();
  const [headerHeight, measureHeader] = useLayoutHeight();
  const [contentHeight, measureContent] = useLayoutHeight();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sheetHeight = isCollapsed ? COLLAPSED_HEIGHT : contentHeight + SHEET_HANDLE_HEIGHT;
  const minMapHeight = Math.max(headerHeight, Math.round(windowHeight * minMapFraction));

  // An expanded sheet resizes by itself, and `expand()` before the new content is measured would
  // animate it to the previous content's height.
  const expandSheet = useEffectEvent(() => {
    if (isCollapsed) sheetRef.current.expand();
  });
  useEffect(() => expandSheet(), [contentKey]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.screen, { backgroundColor: colors.surface }]}
    >
      <View style={styles.screen} onLayout={measureScreen}>
        <MapCanvas
          {...map}
          topInset={headerHeight + PIN_TOP_INSET}
          bottomInset={sheetHeight}
          isFullScreen
        >
          {mapContent}
        </MapCanvas>
        <View style={styles.header} onLayout={measureHeader}>
          <ScreenHeader {...header} isFloating />
          {notice && <View style={styles.notice}>{notice}</View>}
        </View>
        <BottomSheet
          ref={sheetRef}
          {...SHEET_PROPS}
          index={1}
          enableHandlePanningGesture={isCollapsible}
          snapPoints={SNAP_POINTS}
          onChange={(index) => setIsCollapsed(index === 0)}
        >
          <SheetContent
            maxHeight={(screenHeight || windowHeight) - minMapHeight - SHEET_HANDLE_HEIGHT}
            minHeight={COLLAPSED_HEIGHT}
            footer={footer}
            onLayout={measureContent}
          >
            {children}
          </SheetContent>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { pointerEvents: "box-none" },
  notice: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.small,
    pointerEvents: "box-none",
  },
});
