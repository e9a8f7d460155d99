import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useServices } from "../../hooks/useServices";
import { selectUser } from "../../store/core/sessionSlice";

/** Returns a function that opens the share sheet with the user's invite code. */
export function useShareInvite() {
  const { t } = useTranslation("rewards");
  const { links } = useServices();
  const { inviteCode } = useSelector(selectUser);
  return () => links.shareText(t("invite.message", { inviteCode }));
}
