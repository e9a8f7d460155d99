import { useTranslation } from "react-i18next";
import { formatNumber } from "../../utils/format";
import Text from "../text/Text";

/** A driver's number of completed rides. Rating already calls a driver without any "New". */
export default function RideCount({ count }) {
  const { t } = useTranslation();
  if (!count) return null;
  return (
    <Text variant="secondary" numberOfLines={1}>
      {t("units.rides", { count, value: formatNumber(count) })}
    </Text>
  );
}
