import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import IconTile from "../../../components/IconTile";
import { cancellationSeen } from "../../../store/driver/driverSlice";
import { describeCancellation } from "../../../utils/jobs";

export default function CancellationPanel({ job }) {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  return (
    <>
      <EmptyState
        illustration={<IconTile name="close-circle" tone="danger" size={72} isRound />}
        title={describeCancellation(job)}
        message={t("cancellation.message")}
      />
      <Button title={t("cancellation.dismiss")} onPress={() => dispatch(cancellationSeen())} />
    </>
  );
}
