import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import ListRow from "../../components/lists/ListRow";
import Spinner from "../../components/status/Spinner";
import { useConfirm } from "../../hooks/useConfirm";
import { signOut } from "../../store/core/sessionThunks";
import { selectSignOutWarnings } from "./signOutWarnings";

export default function SignOutRow() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const warnings = useSelector(selectSignOutWarnings, shallowEqual);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    const warningText = warnings.map((name) => t(`signOut.warnings.${name}`)).join(" ");
    const isConfirmed = await confirm({
      icon: warningText ? "warning" : "log-out",
      title: t("signOut.confirmTitle"),
      message: warningText || t("signOut.confirmMessage"),
      confirmLabel: t("signOut.action"),
      isDestructive: Boolean(warningText),
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return (
    <ListRow
      icon="log-out"
      title={t("signOut.action")}
      trailing={isSigningOut && <Spinner />}
      isDisabled={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
