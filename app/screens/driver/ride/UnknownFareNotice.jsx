import { useTranslation } from "react-i18next";
import StatRow from "../../../components/lists/StatRow";
import Banner from "../../../components/status/Banner";
import { formatCurrency } from "../../../utils/format";

/** States no amount due, because the rider may have a final fare that this phone never received. */
export default function UnknownFareNotice({ ride }) {
  const { t } = useTranslation("driver");
  return (
    <>
      <Banner
        icon="phone-portrait"
        title={t("ride.unknownFare.title")}
        message={t("ride.unknownFare.message")}
      />
      <StatRow
        stats={[
          { label: t("ride.unknownFare.estimate"), value: formatCurrency(ride.estFareLbp) },
          { label: t("ride.unknownFare.maximum"), value: formatCurrency(ride.maxFareLbp) },
        ]}
      />
    </>
  );
}
