import { useTranslation } from "react-i18next";
import { useChangeDriverStatusMutation } from "../../api/generated/endpoints";
import { DriverStatus } from "../../api/generated/enums";
import { HandlebarIllustration } from "../../components/art/rideIllustrations";
import Button from "../../components/buttons/Button";
import EmptyState from "../../components/status/EmptyState";
import { useCommand } from "../../hooks/useCommand";

export function OtherPhonePanel() {
  const { t } = useTranslation("driver");
  return (
    <EmptyState
      illustration={<HandlebarIllustration />}
      title={t("otherPhone.title")}
      message={t("otherPhone.message")}
    />
  );
}

export function OtherPhoneActions() {
  const { t } = useTranslation("driver");
  const changeStatus = useCommand(useChangeDriverStatusMutation());
  return (
    <Button
      title={t("otherPhone.takeOver")}
      isLoading={changeStatus.isPending}
      onPress={() => changeStatus.send({ body: { status: DriverStatus.ONLINE } })}
    />
  );
}
