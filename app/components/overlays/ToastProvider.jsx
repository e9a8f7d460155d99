import { createContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { RADII, SHADOWS, SIZES, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Row from "../layout/Row";
import Icon from "../text/Icon";
import Text from "../text/Text";

function ToastCard({ icon, color, text1: message, isVisible }) {
  const { colors } = useTheme();
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  if (!message) return null;
  return (
    <Row
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors.toast }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="secondary" weight="medium" color="white">
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG = {
  success: (toast) => <ToastCard {...toast} icon="checkmark-circle" color="success" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" color="warning" />,
  info: (toast) => <ToastCard {...toast} icon="information-circle" color="white" />,
};

const NO_ANIMATION = { type: "timing", duration: 0 };

/** The focused screen's header reports its height, without the safe area, to this function. */
export const SetHeaderHeightContext = createContext(() => {});

/** Draws toasts over `children`. They are clipped below the header, also while they slide. */
export default function ToastProvider({ children }) {
  const { top } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(SIZES.header);
  const isMotionReduced = useReducedMotion();
  return (
    <SetHeaderHeightContext value={setHeaderHeight}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.viewport, { top: top + headerHeight }]}>
        <Toast
          config={TOAST_CONFIG}
          topOffset={SPACING.small}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        />
      </View>
    </SetHeaderHeightContext>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden", pointerEvents: "box-none" },
  card: {
    alignSelf: "stretch",
    marginHorizontal: SPACING.gutter,
    padding: SPACING.medium,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.raised,
  },
});
