import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { PhotoKind } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import LinkRow from "../../../components/lists/LinkRow";
import RowList from "../../../components/lists/RowList";
import ModalSheet from "../../../components/overlays/ModalSheet";
import Banner from "../../../components/status/Banner";
import { useServices } from "../../../hooks/useServices";
import { addPhoto } from "../../../store/application/photoThunks";
import PhotoExample from "./PhotoExample";

export default function PhotoSourceSheet({ kind, onClose }) {
  const { t } = useTranslation("application");
  const dispatch = useDispatch();
  const { photos, links } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function openSource(source) {
    onClose();
    dispatch(addPhoto(kind, source));
  }

  async function openCamera() {
    if (await photos.requestCameraPermission())
      openSource(kind === PhotoKind.SELFIE ? "front" : "back");
    else setIsCameraDenied(true);
  }

  return (
    <ModalSheet title={t(`items.${kind}`)} subtitle={t(`photoTips.${kind}`)} onClose={onClose}>
      {isCameraDenied ? (
        <>
          <Banner icon="videocam-off" message={t("photos.cameraDenied")} />
          <Button
            title={t("common:actions.openSettings")}
            variant="secondary"
            isCompact
            onPress={links.openAppSettings}
          />
        </>
      ) : (
        <Column align="center">
          <PhotoExample kind={kind} width={240} />
        </Column>
      )}
      <RowList>
        <LinkRow icon="camera" title={t("photos.useCamera")} onPress={openCamera} />
        <LinkRow
          icon="images"
          title={t("photos.useGallery")}
          onPress={() => openSource("gallery")}
        />
      </RowList>
    </ModalSheet>
  );
}
