import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useSetPhotoConsentMutation } from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import LinkRow from "../../components/lists/LinkRow";
import ModalSheet from "../../components/overlays/ModalSheet";
import DriverSummary from "../../components/people/DriverSummary";
import Text from "../../components/text/Text";
import { useCommand } from "../../hooks/useCommand";
import { selectDriverProfile } from "../../store/driver/driverSlice";

/** Stays open after consent, so that the driver sees the photo and can withdraw it at once. */
function PhotoConsentSheet({ profile, onClose }) {
  const { t } = useTranslation("help");
  const grant = useCommand(useSetPhotoConsentMutation());
  const deny = useCommand(useSetPhotoConsentMutation(), { onSuccess: onClose });

  const buttons = (
    <>
      {profile.hasPhotoConsent ? (
        <Button title={t("common:actions.done")} onPress={onClose} />
      ) : (
        <Button
          title={t("photo.show")}
          isLoading={grant.isPending}
          onPress={() => grant.send({ body: { hasPhotoConsent: true } })}
        />
      )}
      <Button
        title={t("photo.hide")}
        variant="secondary"
        isLoading={deny.isPending}
        onPress={() => deny.send({ body: { hasPhotoConsent: false } })}
      />
    </>
  );

  return (
    <ModalSheet
      title={t(profile.hasPhotoConsent ? "photo.shown" : "photo.question")}
      footer={buttons}
      onClose={onClose}
    >
      <Card variant="panel">
        <DriverSummary driver={profile} />
      </Card>
      <Text color="textSecondary">{t("photo.explanation")}</Text>
    </ModalSheet>
  );
}

/** A row that opens the driver's choice. With `isPrompt`, it is shown only until they have chosen. */
export default function PhotoConsentRow({ isPrompt }) {
  const { t } = useTranslation("help");
  const profile = useSelector(selectDriverProfile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {(!isPrompt || profile.hasPhotoConsent === null) && (
        <LinkRow
          icon="person-circle"
          title={t(isPrompt ? "photo.question" : "photo.title")}
          subtitle={t(profile.hasPhotoConsent ? "photo.shown" : "photo.hidden")}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <PhotoConsentSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
