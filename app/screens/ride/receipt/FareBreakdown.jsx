import { useTranslation } from "react-i18next";
import Column from "../../../components/layout/Column";
import DetailRow from "../../../components/lists/DetailRow";
import Text from "../../../components/text/Text";
import { getFareRule } from "./fareLines";
import { describeFareLines } from "./receiptText";

/** @import { Ride } from "../../../utils/rides" */

/**
 * The lines of a completed ride's fare, and the rule that set it unless that is the distance.
 * @param {{ ride: Ride }} props
 */
export default function FareBreakdown({ ride }) {
  const { t } = useTranslation("ride");
  const rule = getFareRule(ride);
  return (
    <Column role="group" aria-label={t("fare.title")} gap="tiny">
      {describeFareLines(ride).map(({ label, value }) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      {rule !== "gps" && <Text variant="caption">{t(`fare.rules.${rule}`)}</Text>}
    </Column>
  );
}
