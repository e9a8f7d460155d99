import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import Headline from "../../../components/Headline";
import Icon from "../../../components/Icon";
import StatRow from "../../../components/StatRow";
import { formatCurrency } from "../../../utils/format";

/** States no amount due, because the rider may have a final fare that this phone never received. */
export default function UnknownFareCard({ ride }) {
  const { t } = useTranslation("driver");
  return (
    <>
      <Card variant="tinted">
        <Headline
          illustration={<Icon name="phone-portrait" size={28} color="brandText" />}
          title={t("ride.unknownFare.title")}
          message={t("ride.unknownFare.message")}
          variant="heading"
          gap="tiny"
        />
      </Card>
      <StatRow
        stats={[
          { label: t("ride.unknownFare.estimate"), value: formatCurrency(ride.estFareLbp) },
          { label: t("ride.unknownFare.maximum"), value: formatCurrency(ride.maxFareLbp) },
        ]}
      />
    </>
  );
}
