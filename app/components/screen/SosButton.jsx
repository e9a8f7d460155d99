import { useTranslation } from "react-i18next";
import { useOpenSos } from "../../hooks/useOpenSos";
import Button from "../buttons/Button";

export default function SosButton({ isFloating, onOpen }) {
  const { t } = useTranslation();
  const openSos = useOpenSos();

  function handlePress() {
    onOpen?.();
    openSos();
  }

  return (
    <Button
      title={t("sos")}
      icon="shield"
      variant="dangerTint"
      isCompact
      isFloating={isFloating}
      onPress={handlePress}
    />
  );
}
