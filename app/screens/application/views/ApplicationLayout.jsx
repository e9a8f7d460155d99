import { useTranslation } from "react-i18next";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Screen from "../../../components/screen/Screen";

export default function ApplicationLayout({ footer, children }) {
  const { t } = useTranslation("application");
  return (
    <Screen
      header={{ title: t("title") }}
      footer={footer && <DoubleTapGuard>{footer}</DoubleTapGuard>}
    >
      {children}
    </Screen>
  );
}
