import { useTranslation } from "react-i18next";
import DoubleTapGuard from "../../components/buttons/DoubleTapGuard";
import Screen from "../../components/screen/Screen";

export default function CounterLayout({ footer, children }) {
  const { t } = useTranslation("counter");
  return (
    <Screen
      header={{ title: t("title"), navigationButton: "menu" }}
      footer={footer && <DoubleTapGuard>{footer}</DoubleTapGuard>}
    >
      {children}
    </Screen>
  );
}
