import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirm } from "./useConfirm";

export const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Asks before the user goes back from unsaved input. `replace` and `popTo` leave freely. */
export function useDiscardConfirmation(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const canLeave =
      !BACK_ACTION_TYPES.includes(action.type) ||
      (await confirm({
        icon: "trash",
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
}
