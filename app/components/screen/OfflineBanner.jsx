import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { COLORS, RADII, SPACING } from "../../constants/theme";
import { selectLastResponseMinuteMs } from "../../store/core/clockSlice";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { selectIsSignedIn } from "../../store/core/sessionSlice";
import { formatTime } from "../../utils/dates";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Icon from "../text/Icon";
import Text from "../text/Text";

export default function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const savedAtMs = useSelector(
    (state) => selectIsSignedIn(state) && selectLastResponseMinuteMs(state),
  );
  if (isOnline) return null;

  return (
    <Row role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" color="amber" />
      <Column isFlexible>
        <Text variant="label" color="textInverse">
          {t("offline.title")}
        </Text>
        <Text variant="caption" color="textInverseSecondary">
          {savedAtMs ? t("offline.savedAt", { time: formatTime(savedAtMs) }) : t("offline.noData")}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceInverse,
  },
});
