import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useUpdateSavedPlaceMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Checkbox from "../../../components/forms/Checkbox";
import { getPlaceName } from "../../../components/places/places";
import Screen from "../../../components/screen/Screen";
import EndpointRow from "../../../components/trip/EndpointRow";
import { useCommand } from "../../../hooks/useCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { getLocalizedText } from "../../../utils/format";
import { navigateWhenFocused } from "../../../utils/navigation";
import { getSavedPlaceTitle, useSavedPlaceAt } from "../saved/savedPlaces";
import NoteField from "./NoteField";

/** Edits `details.pickupNote` of the Trip in the route params, and of the pickup's saved place. */
export default function PickupNoteScreen({ navigation, route: { params: trip } }) {
  const { t } = useTranslation("booking");
  const savedPlace = useSavedPlaceAt(trip.pickup);
  const [shouldRemember, setShouldRemember] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { note: trip.details.pickupNote ?? "" },
  });
  const updatePlace = useCommand(useUpdateSavedPlaceMutation(), {
    onSuccess: (_savedPlace, { body }) => applyNote(body.note),
  });
  useDiscardConfirmation(formState.isDirty);

  function applyNote(note) {
    const details = { ...trip.details, pickupNote: note.trim() };
    navigateWhenFocused(navigation, () => navigation.popTo("Estimate", { ...trip, details }));
  }

  const submitForm = handleSubmit(({ note }) =>
    savedPlace && shouldRemember
      ? updatePlace.send({ savedPlaceId: savedPlace.id, body: { ...savedPlace, note } })
      : applyNote(note),
  );

  return (
    <Screen
      header={{ title: t("note.title") }}
      footer={
        <Button
          title={t("common:actions.save")}
          isLoading={updatePlace.isPending}
          onPress={submitForm}
        />
      }
    >
      <EndpointRow
        kind="start"
        title={getPlaceName(trip.pickup)}
        subtitle={getLocalizedText(trip.pickup.areas)}
      />
      <NoteField control={control} isLabelHidden autoFocus />
      {savedPlace && (
        <Checkbox
          title={t("note.remember", { place: getSavedPlaceTitle(savedPlace) })}
          isChecked={shouldRemember}
          onChange={setShouldRemember}
        />
      )}
    </Screen>
  );
}
