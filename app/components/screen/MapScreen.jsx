import BottomSheet from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES, SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useLayoutHeight } from "../../hooks/useLayoutHeight";
import { useScrollOverflow } from "../../hooks/useScrollOverflow";
import { useTheme } from "../../hooks/useTheme";
import Footer from "../layout/Footer";
import MapCanvas from "../map/MapCanvas";
import SheetContent, { SHEET_HANDLE_HEIGHT, SHEET_PROPS } from "../overlays/SheetContent";
import ScreenHeader from "./ScreenHeader";

// The handle and a heading, above the footer.
const COLLAPSED_HEIGHT = 76;
// Room for two markers and the route between them.
const REQUIRED_MAP_HEIGHT = 130;
// Room for a heading and the ride's PIN, which have priority over the map.
const REQUIRED_SCROLL_HEIGHT = 190;
// With less map than this under the header, the camera also uses the gap between its buttons.
const MIN_FRAME_HEIGHT = 100;
// A notice has no such gap, so only the margin of the frame extends behind it.
const MIN_FRAME_HEIGHT_WITH_NOTICE = 80;

/** `availableHeight` is what the map under the header and the sheet's scroll view share. */
function calculateMaxScrollHeight(availableHeight, isMapRequired) {
  if (!isMapRequired || availableHeight < REQUIRED_SCROLL_HEIGHT) return availableHeight;
  return Math.max(availableHeight - REQUIRED_MAP_HEIGHT, REQUIRED_SCROLL_HEIGHT);
}

/**
 * A full-size map under a floating header and a bottom sheet that holds `children` and `footer`.
 * `map` holds MapCanvas's props, `mapContent` its markers and routes, and `notice` floats under
 * the header. A collapsed sheet expands when `contentKey` changes. The sheet leaves the header and
 * the notice uncovered, and with `isMapRequired` also REQUIRED_MAP_HEIGHT below them.
 */
export default function MapScreen({
  header,
  map,
  mapContent,
  notice,
  footer,
  contentKey,
  isCollapsible = true,
  isMapRequired,
  children,
}) {
  const { colors } = useTheme();
  const sheetRef = useRef(null);
  const { height: windowHeight } = useWindowDimensions();
  // An offset of -windowHeight gives an unfocused screen no keyboard padding.
  // `enabled={false}` would keep the last padding.
  const keyboardOffset = useIsFocused() ? 0 : -windowHeight;
  const [screenHeight, measureScreen] = useLayoutHeight(windowHeight);
  const [headerHeight, measureHeader] = useLayoutHeight();
  const [contentHeight, measureContent] = useLayoutHeight();
  const [footerHeight, measureFooter] = useLayoutHeight();
  const [hasOverflow, scrollProps] = useScrollOverflow();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { top: statusBarHeight } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const contentPadding = paddingBottom + (footer ? footerHeight : 0);
  const collapsedHeight = COLLAPSED_HEIGHT + contentPadding;
  // The sheet adds its content's height as a second snap point.
  const snapPoints = useMemo(() => [collapsedHeight], [collapsedHeight]);
  const sheetHeight = isCollapsed ? collapsedHeight : contentHeight + SHEET_HANDLE_HEIGHT;
  const availableHeight = screenHeight - headerHeight - SHEET_HANDLE_HEIGHT - contentPadding;
  const hasNotice = Math.round(headerHeight - statusBarHeight) > SIZES.header + SPACING.small;
  const minFrameHeight = hasNotice ? MIN_FRAME_HEIGHT_WITH_NOTICE : MIN_FRAME_HEIGHT;
  const maxTopInset = Math.max(statusBarHeight, screenHeight - sheetHeight - minFrameHeight);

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
          topInset={Math.min(headerHeight, maxTopInset)}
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
          snapPoints={snapPoints}
          onChange={(index) => setIsCollapsed(index === 0)}
        >
          <SheetContent
            style={{
              minHeight: collapsedHeight,
              maxHeight: calculateMaxScrollHeight(availableHeight, isMapRequired) + contentPadding,
              paddingBottom: contentPadding,
            }}
            scrollProps={scrollProps}
            onLayout={measureContent}
          >
            {children}
          </SheetContent>
        </BottomSheet>
        {/* Inside the sheet, the footer would move while the sheet's height animates. */}
        {footer && (
          <View style={[styles.footer, { paddingBottom, backgroundColor: colors.surface }]}>
            <Footer hasDivider={hasOverflow || isCollapsed} onLayout={measureFooter}>
              {footer}
            </Footer>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { pointerEvents: "box-none" },
  footer: { position: "absolute", start: 0, end: 0, bottom: 0 },
  notice: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.small,
    pointerEvents: "box-none",
  },
});
