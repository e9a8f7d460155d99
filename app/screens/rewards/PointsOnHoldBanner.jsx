import { useTranslation } from "react-i18next";
import Banner from "../../components/status/Banner";
import { formatPoints } from "../../utils/format";

export default function PointsOnHoldBanner({ points }) {
  const { t } = useTranslation("rewards");
  if (!points) return null;
  return (
    <Banner
      icon="time"
      title={t("hold.title", { points: formatPoints(points) })}
      message={t("hold.message")}
    />
  );
}
