import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { LockedIllustration } from "../../components/art/accountIllustrations";
import Button from "../../components/buttons/Button";
import Screen from "../../components/screen/Screen";
import EmptyState from "../../components/status/EmptyState";
import { useServices } from "../../hooks/useServices";
import { selectConfig } from "../../store/core/configSlice";
import { endReasonDismissed } from "../../store/core/sessionSlice";

/** `supportPhone` is null when the operator has configured none. */
export function SuspendedView({ supportPhone, onClose }) {
  const { t } = useTranslation("auth");
  const { links } = useServices();
  return (
    <Screen
      header={{ onNavigate: onClose }}
      footer={
        <>
          {supportPhone && (
            <Button
              title={t("suspended.callSupport")}
              icon="call"
              onPress={() => links.openDialer(supportPhone)}
            />
          )}
          <Button title={t("code.changeNumber")} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <EmptyState
        illustration={<LockedIllustration />}
        title={t("suspended.title")}
        message={t("errors.account_suspended")}
      />
    </Screen>
  );
}

/** Replaces the app when a suspension ends the session. */
export default function SuspendedScreen() {
  const dispatch = useDispatch();
  const supportPhone = useSelector(selectConfig)?.supportPhone;
  return (
    <SuspendedView supportPhone={supportPhone} onClose={() => dispatch(endReasonDismissed())} />
  );
}
