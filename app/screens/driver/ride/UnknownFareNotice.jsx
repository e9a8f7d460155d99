import { useTranslation } from "react-i18next";
import StatRow from "../../../components/lists/StatRow";
import Banner from "../../../components/status/Banner";
import { formatCurrency } from "../../../utils/format";

/**
 * Replaces the amount due when the drop-off request got no response. The server may have set a
 * `finalFareLbp` that only the rider's phone received.
 */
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
