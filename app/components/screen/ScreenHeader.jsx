import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES, SPACING } from "../../constants/theme";
import IconButton from "../buttons/IconButton";
import Row from "../layout/Row";
import Text from "../text/Text";
import OfflineBanner from "./OfflineBanner";
import SosButton from "./SosButton";

const NAVIGATION_BUTTONS = {
  back: { icon: "arrow-back", labelKey: "actions.back", method: "goBack" },
  minimize: { icon: "chevron-down", labelKey: "actions.back", method: "goBack" },
  menu: { icon: "menu", labelKey: "actions.openMenu", method: "openDrawer" },
};

/**
 * The top of every screen, with SOS and the offline banner. `navigationButton` is `back`,
 * `minimize`, `menu` or `none`. `content` replaces the title, and `actions` precede SOS.
 */
export default function ScreenHeader({
  title,
  content,
  actions,
  navigationButton = "back",
  onNavigate,
  isFloating,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const button = NAVIGATION_BUTTONS[navigationButton];

  return (
    <View style={[styles.passThrough, { paddingTop: top }]}>
      <Row gap="small" style={[styles.passThrough, styles.bar]}>
        {button && (
          <IconButton
            icon={button.icon}
            label={t(button.labelKey)}
            variant={isFloating ? "floating" : "plain"}
            onPress={onNavigate ?? (() => navigation[button.method]())}
            style={!isFloating && styles.plainButton}
          />
        )}
        <Row style={[styles.passThrough, styles.title]}>
          {content}
          {Boolean(title) && (
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </Row>
        {actions}
        <SosButton isFloating={isFloating} />
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none" },
  bar: { minHeight: SIZES.header, paddingHorizontal: SPACING.gutter },
  title: { flex: 1 },
  // Aligns the glyph, and not its touch target, with the gutter.
  plainButton: { marginHorizontal: -10 },
});
