import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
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
      style={[styles.card, { backgroundColor: colors.floating }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="secondary" weight="medium" color="text">
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG = {
  success: (toast) => <ToastCard {...toast} icon="checkmark-circle" color="successText" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" color="dangerText" />,
  info: (toast) => <ToastCard {...toast} icon="information-circle" color="infoText" />,
};

const NO_ANIMATION = { type: "timing", duration: 0 };

/** Draws toasts below the header, so that they never cover SOS. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + SIZES.header}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "stretch",
    // The offline banner has the same position, and would show below a shorter toast.
    minHeight: 66,
    marginHorizontal: SPACING.gutter,
    padding: SPACING.medium,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.raised,
  },
});
