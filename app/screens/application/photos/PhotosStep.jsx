import { useTranslation } from "react-i18next";
import Column from "../../../components/layout/Column";
import Banner from "../../../components/status/Banner";
import Text from "../../../components/text/Text";
import { PHOTO_KINDS } from "../items";
import PhotoSlot from "./PhotoSlot";

export default function PhotosStep({ areMissingPhotosMarked }) {
  const { t } = useTranslation("application");
  return (
    <>
      <Banner icon="lock-closed" tone="info" message={t("photos.privacyNote")} />
      {PHOTO_KINDS.map((kind) => (
        <Column key={kind} role="group" aria-label={t(`items.${kind}`)} gap="small">
          <Text variant="label">{t(`items.${kind}`)}</Text>
          <PhotoSlot kind={kind} isMarkedWhenEmpty={areMissingPhotosMarked} />
        </Column>
      ))}
    </>
  );
}
