import { useTranslation } from "react-i18next";
import { useChangePhoneMutation } from "../../api/generated/endpoints";
import { navigateWhenFocused } from "../../utils/navigation";
import { showToast } from "../../utils/toast";
import CodeForm from "../auth/CodeForm";

export default function ConfirmPhoneScreen({ navigation, route }) {
  const { t } = useTranslation("settings");
  const mutation = useChangePhoneMutation();

  function returnToSettings() {
    showToast("success", t("phone.changed"));
    navigateWhenFocused(navigation, () => navigation.popTo("Menu", { screen: "Settings" }));
  }

  return <CodeForm codeRequest={route.params} mutation={mutation} onSuccess={returnToSettings} />;
}
