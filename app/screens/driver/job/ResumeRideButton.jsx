import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useResumeRideMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import { useCommand } from "../../../hooks/useCommand";
import { tripResumed } from "../../../store/driver/driverSlice";
import { selectIsDropoffUnconfirmed } from "../../../store/driver/selectors";

/** Undoes Arrived. That needs no connection if the drop-off was never sent to the server. */
export default function ResumeRideButton({ ride, isDisabled }) {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  const isDropoffUnconfirmed = useSelector(selectIsDropoffUnconfirmed);
  const resumeRide = useCommand(useResumeRideMutation(), {
    onSuccess: () => dispatch(tripResumed()),
  });

  function undoArrival() {
    if (ride.finalFareLbp !== null || isDropoffUnconfirmed) resumeRide.send({ rideId: ride.id });
    else dispatch(tripResumed());
  }

  return (
    <Button
      title={t("job.undoArrival")}
      icon="arrow-back"
      variant="link"
      isCompact
      isDisabled={isDisabled}
      isLoading={resumeRide.isPending}
      onPress={undoArrival}
    />
  );
}
