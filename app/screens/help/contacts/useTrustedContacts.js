import { useTranslation } from "react-i18next";
import { api } from "../../../api/generated/endpoints";
import { useServices } from "../../../hooks/useServices";
import { isolateText } from "../../../utils/text";

/**
 * `names` lists the user's trusted contacts, and is empty without any. `sendMessage` opens a text
 * to all of them, or else the share sheet. QueryObserver keeps the contacts loaded.
 */
export function useTrustedContacts() {
  const { t } = useTranslation("help");
  const { links } = useServices();
  const contacts = api.endpoints.listTrustedContacts.useQueryState().data?.items ?? [];
  const phones = contacts.map(({ phone }) => phone);
  return {
    names: contacts.map(({ name }) => isolateText(name)).join(t("contacts.separator")),
    sendMessage: (message) =>
      phones.length > 0 ? links.composeSms(phones, message) : links.shareText(message),
  };
}
