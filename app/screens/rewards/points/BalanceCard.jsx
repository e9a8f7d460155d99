import { useTranslation } from "react-i18next";
import TukTukSide from "../../../components/art/TukTukSide";
import Column from "../../../components/layout/Column";
import GradientCard from "../../../components/layout/GradientCard";
import ProgressBar from "../../../components/status/ProgressBar";
import Text from "../../../components/text/Text";
import { useTheme } from "../../../hooks/useTheme";
import { formatNumber, formatPoints, getLocalizedText } from "../../../utils/format";
import { findNextGift } from "../rewardRules";

export default function BalanceCard({ pointsBalance, gifts = [] }) {
  const { t } = useTranslation("rewards");
  const { colors } = useTheme();
  const nextGift = findNextGift(gifts, pointsBalance);

  return (
    <GradientCard artwork={<TukTukSide color="white" width={116} />}>
      <Column accessible>
        <Text weight="medium">{t("balance.title")}</Text>
        <Text testID="points-balance" variant="display" numberOfLines={1}>
          {formatNumber(pointsBalance)}
        </Text>
      </Column>
      {nextGift && (
        <Column gap="small">
          <ProgressBar
            fraction={pointsBalance / nextGift.costPoints}
            color="text"
            style={{ backgroundColor: colors.brandFillStrong }}
          />
          <Column accessible>
            <Text variant="secondary" weight="semiBold" color="text" numberOfLines={1}>
              {getLocalizedText(nextGift.name)}
            </Text>
            <Text variant="secondary" color="text">
              {t("balance.missingPoints", {
                points: formatPoints(nextGift.costPoints - pointsBalance),
              })}
            </Text>
          </Column>
        </Column>
      )}
    </GradientCard>
  );
}
