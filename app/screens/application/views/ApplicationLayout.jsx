import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Screen from "../../../components/screen/Screen";
import { selectApplication } from "../../../store/application/applicationSlice";

export default function ApplicationLayout({ footer, children }) {
  const { t } = useTranslation("application");
  const updateKind = useSelector(selectApplication)?.updateKind;
  return (
    <Screen
      header={{ title: t(updateKind ? "documents.title" : "title") }}
      footer={footer && <DoubleTapGuard>{footer}</DoubleTapGuard>}
    >
      {children}
    </Screen>
  );
}
