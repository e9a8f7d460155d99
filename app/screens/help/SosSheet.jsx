import { useTranslation } from "react-i18next";
import ModalSheet from "../../components/ModalSheet";
import EmergencyNumbers from "./EmergencyNumbers";

export default function SosSheet({ onClose }) {
  const { t } = useTranslation("help");
  return (
    <ModalSheet title={t("sos.title")} onClose={onClose}>
      <EmergencyNumbers />
    </ModalSheet>
  );
}
