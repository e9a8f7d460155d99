import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { UTurnIllustration } from "../../../components/art/rideIllustrations";
import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/status/EmptyState";
import { cancellationSeen } from "../../../store/driver/driverSlice";
import { describeCancellation } from "../../../utils/jobs";

/** @param {{ job: import("../../../utils/jobs").Job }} props */
export function CancellationPanel({ job }) {
  const { t } = useTranslation("driver");
  return (
    <EmptyState
      illustration={<UTurnIllustration vehicleColor={job.driver?.vehicleColour} />}
      title={describeCancellation(job)}
      message={t("cancellation.message")}
    />
  );
}

export function CancellationActions() {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  return <Button title={t("cancellation.dismiss")} onPress={() => dispatch(cancellationSeen())} />;
}
