import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { RADII, SIZES, SPACING } from "../../constants/theme";
import { useLayoutHeight } from "../../hooks/useLayoutHeight";
import { useLiveRegion } from "../../hooks/useLiveRegion";
import { useServerNow } from "../../hooks/useServerNow";
import { useTheme } from "../../hooks/useTheme";
import { selectLastResponseMinuteMs } from "../../store/core/clockSlice";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { selectIsSignedIn } from "../../store/core/sessionSlice";
import { formatDayAndTime } from "../../utils/dates";
import IconButton from "../buttons/IconButton";
import Column from "../layout/Column";
import Row from "../layout/Row";
import { SetHeaderHeightContext } from "../overlays/ToastProvider";
import UnreadReplyDot from "../status/UnreadReplyDot";
import Icon from "../text/Icon";
import Text from "../text/Text";
import SosButton from "./SosButton";

function LastUpdateText({ savedAtMs }) {
  const { t } = useTranslation();
  return t("offline.savedAt", { time: formatDayAndTime(savedAtMs, useServerNow()) });
}

function OfflineBanner() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const savedAtMs = useSelector(
    (state) => selectIsSignedIn(state) && selectLastResponseMinuteMs(state),
  );
  const liveRegionProps = useLiveRegion(!isOnline && t("offline.title"));
  if (isOnline) return null;

  return (
    <Row
      role="alert"
      {...liveRegionProps}
      style={[styles.banner, { backgroundColor: colors.warningFill }]}
    >
      <Icon name="cloud-offline" color="warningText" />
      <Column isFlexible>
        <Text variant="label">{t("offline.title")}</Text>
        <Text variant="caption" color="warningText">
          {savedAtMs ? <LastUpdateText savedAtMs={savedAtMs} /> : t("offline.noData")}
        </Text>
      </Column>
    </Row>
  );
}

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
  const isFocused = useIsFocused();
  const setHeaderHeight = useContext(SetHeaderHeightContext);
  const [height, measureHeader] = useLayoutHeight();

  useEffect(() => {
    if (isFocused && height > 0) setHeaderHeight(height);
  }, [isFocused, height, setHeaderHeight]);

  return (
    <View style={[styles.passThrough, { marginTop: top }]} onLayout={measureHeader}>
      <Row gap="small" style={[styles.passThrough, styles.bar]}>
        {button && (
          <View style={!isFloating && styles.plainButton}>
            <IconButton
              icon={button.icon}
              label={t(button.labelKey)}
              variant={isFloating ? "floating" : "plain"}
              onPress={onNavigate ?? (() => navigation[button.method]())}
            />
            {navigationButton === "menu" && <UnreadReplyDot style={styles.menuDot} />}
          </View>
        )}
        <Row style={[styles.passThrough, styles.title]}>
          {content}
          {Boolean(title) && (
            <Text role="heading" variant="screenTitle" numberOfLines={2}>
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
  banner: {
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
  },
  passThrough: { pointerEvents: "box-none" },
  bar: { minHeight: SIZES.header, paddingHorizontal: SPACING.gutter },
  title: { flex: 1 },
  menuDot: { position: "absolute", top: 2, end: 2 },
  // Aligns the glyph, and not its touch target, with the gutter.
  plainButton: { marginStart: -10, marginEnd: -6 },
});
