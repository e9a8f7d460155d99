import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import ModalSheet from "../../../components/ModalSheet";
import { useServices } from "../../../hooks/useServices";
import { addPhoto } from "../../../store/application/photoThunks";

export default function PhotoSourceSheet({ kind, onClose }) {
  const { t } = useTranslation("application");
  const dispatch = useDispatch();
  const { photos, links } = useServices();
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  function openSource(source) {
    onClose();
    dispatch(addPhoto(kind, source));
  }

  async function openCamera() {
    if (await photos.requestCameraPermission()) openSource(kind === "selfie" ? "front" : "back");
    else setIsCameraRefused(true);
  }

  return (
    <ModalSheet title={t(`items.${kind}`)} subtitle={t(`photoTips.${kind}`)} onClose={onClose}>
      <Card onPress={openCamera}>
        <ListRow icon="camera" tone="brand" title={t("photos.useCamera")} />
      </Card>
      <Card onPress={() => openSource("gallery")}>
        <ListRow icon="images" tone="brand" title={t("photos.useGallery")} />
      </Card>
      {isCameraRefused && (
        <>
          <Banner icon="camera" message={t("photos.cameraRefused")} />
          <Button
            title={t("common:actions.openSettings")}
            variant="secondary"
            onPress={links.openAppSettings}
          />
        </>
      )}
    </ModalSheet>
  );
}
