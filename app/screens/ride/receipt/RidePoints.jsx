import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useCountUp } from "../../../hooks/useCountUp";
import { useTheme } from "../../../hooks/useTheme";
import { formatPoints } from "../../../utils/format";
import { isolateLeftToRight } from "../../../utils/text";
import PointsOnHoldBanner from "../../rewards/PointsOnHoldBanner";

/** The points that a completed ride earned its rider, counting up, or those on hold. */
export default function RidePoints({ ride }) {
  const { t } = useTranslation("ride");
  const { colors } = useTheme();
  const { pointsEarned, pointsOnHold } = ride;
  const displayedPoints = useCountUp(pointsEarned ?? 0, 0);
  if (!pointsEarned) return <PointsOnHoldBanner points={pointsOnHold} />;
  return (
    <View
      accessible
      role="img"
      aria-label={t("receipt.pointsEarned", { points: formatPoints(pointsEarned) })}
      style={[styles.pill, { backgroundColor: colors.brandFill }]}
    >
      <Text variant="chip" color="brandText">
        {t("common:units.points", {
          count: pointsEarned,
          value: isolateLeftToRight(`+${displayedPoints}`),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    paddingHorizontal: SPACING.gap,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
