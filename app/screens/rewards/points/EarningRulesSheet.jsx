import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import ListRow from "../../../components/lists/ListRow";
import ModalSheet from "../../../components/overlays/ModalSheet";
import { useConfig } from "../../../hooks/useConfig";
import { formatCurrency, formatPoints } from "../../../utils/format";

export default function EarningRulesSheet({ onClose }) {
  const { t } = useTranslation("rewards");
  const { pointsPerRide, lbpPerPoint, referralPoints } = useConfig();

  return (
    <ModalSheet
      title={t("earning.title")}
      onClose={onClose}
      footer={<Button title={t("common:actions.done")} variant="secondary" onPress={onClose} />}
    >
      <ListRow
        icon="navigate"
        tone="brand"
        title={t("earning.rideTitle", { points: formatPoints(pointsPerRide) })}
        subtitle={t("earning.rideMessage", { amount: formatCurrency(lbpPerPoint) })}
      />
      <ListRow
        icon="people"
        tone="success"
        title={t("earning.referralTitle", { points: formatPoints(referralPoints) })}
        subtitle={t("earning.referralMessage")}
      />
      <ListRow
        icon="gift"
        tone="accent"
        title={t("earning.giftTitle")}
        subtitle={t("earning.giftMessage")}
      />
    </ModalSheet>
  );
}
