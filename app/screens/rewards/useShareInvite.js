import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useServices } from "../../hooks/useServices";
import { selectUser } from "../../store/core/sessionSlice";

/** Returns a function that opens the share sheet with the user's invite code and its link. */
export function useShareInvite() {
  const { t } = useTranslation("rewards");
  const { apiUrl, links } = useServices();
  const { inviteCode } = useSelector(selectUser);
  const url = new URL(`/invite/${inviteCode}`, apiUrl).href;
  return () => links.shareText(`${t("invite.message", { inviteCode })}\n${url}`);
}
