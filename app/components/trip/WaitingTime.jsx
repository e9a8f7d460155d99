import { useTranslation } from "react-i18next";
import { useServerNow } from "../../hooks/useServerNow";
import { formatCountdown } from "../../utils/format";
import Column from "../layout/Column";
import Text from "../text/Text";

/** The minutes and seconds since the driver of `ride` reported arriving at the pickup. */
export default function WaitingTime({ ride }) {
  const { t } = useTranslation("ride");
  const elapsedMs = useServerNow(1000) - Date.parse(ride.arrivedAt);
  const duration = formatCountdown(Math.max(0, Math.floor(elapsedMs / 1000)));
  return (
    <Column accessible role="timer" aria-label={t("waiting.label", { duration })} align="center">
      <Text variant="figure" isLeftToRight>
        {duration}
      </Text>
      <Text variant="caption">{t("waiting.caption")}</Text>
    </Column>
  );
}
