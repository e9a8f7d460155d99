import { useTranslation } from "react-i18next";
import { useOpenSos } from "../../hooks/useOpenSos";
import Button from "../buttons/Button";

export default function SosButton({ isFloating }) {
  const { t } = useTranslation();
  const openSos = useOpenSos();
  return (
    <Button
      title={t("sos")}
      icon="shield"
      variant="dangerTint"
      isCompact
      isFloating={isFloating}
      onPress={openSos}
    />
  );
}
