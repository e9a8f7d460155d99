import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useLayoutHeight } from "../../hooks/useLayoutHeight";
import { useScrollOverflow } from "../../hooks/useScrollOverflow";
import { useTheme } from "../../hooks/useTheme";
import Footer from "../layout/Footer";
import ScreenHeader from "./ScreenHeader";

// The minimum distance from the caret to the footer, which keeps a field's error or hint visible.
const CARET_OFFSET = 72;

/**
 * A screen without a full-size map. `header` holds ScreenHeader's props, and `footer` stays above
 * the keyboard. Pass `isScrollable={false}` when the content is a list, which pads itself.
 */
export default function Screen({ header, footer, isScrollable = true, scrollRef, children }) {
  const { colors } = useTheme();
  const bottomPadding = useBottomPadding();
  const [footerHeight, measureFooter] = useLayoutHeight();
  const [hasOverflow, scrollProps] = useScrollOverflow();
  const backgroundColor = colors.surface;

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <ScreenHeader {...header} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          {...scrollProps}
          tabIndex={0}
          bottomOffset={footerHeight + CARET_OFFSET}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomPadding }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomPadding - SPACING.gap }}>
          <Footer
            hasDivider={hasOverflow || !isScrollable}
            style={{ backgroundColor, paddingBottom: bottomPadding }}
            onLayout={measureFooter}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
});
