import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { useDriverPosition } from "../../hooks/useDriverPosition";
import { useServerNow } from "../../hooks/useServerNow";
import { useTheme } from "../../hooks/useTheme";
import Row from "../layout/Row";
import Icon from "../text/Icon";
import Text from "../text/Text";

const REFRESH_INTERVAL_MS = 1000;

function describeAge(t, ageSeconds) {
  if (ageSeconds === null) return t("position.unknown");
  if (ageSeconds < 60) return t("position.ageSeconds", { count: ageSeconds });
  return t("position.ageMinutes", { count: Math.floor(ageSeconds / 60) });
}

/** Appears when the driver's position is stale or unknown. */
export default function PositionAgeNotice({ job }) {
  const { colors } = useTheme();
  const { t } = useTranslation("ride");
  const { stalePositionSeconds } = useConfig();
  const position = useDriverPosition(job);
  const nowMs = useServerNow(REFRESH_INTERVAL_MS);
  const ageSeconds = position && Math.floor((nowMs - Date.parse(position.recordedAt)) / 1000);
  if (position && ageSeconds <= stalePositionSeconds) return null;

  return (
    <Row gap="small" style={[styles.pill, { backgroundColor: colors.warningFill }]}>
      <Icon name="time" size={16} color="warningText" />
      <Text variant="tag" color="warningText">
        {describeAge(t, ageSeconds)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.thumb,
  },
});
