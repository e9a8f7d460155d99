import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  useCreateSavedPlaceMutation,
  useDeleteSavedPlaceMutation,
  useUpdateSavedPlaceMutation,
} from "../../../api/generated/endpoints";
import { SavedPlaceKind } from "../../../api/generated/enums";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import FormField from "../../../components/forms/FormField";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/lists/ListRow";
import MapCanvas from "../../../components/map/MapCanvas";
import Pin from "../../../components/map/Pin";
import { getPlaceName } from "../../../components/places/places";
import Screen from "../../../components/screen/Screen";
import { SPACING } from "../../../constants/theme";
import { useCommand } from "../../../hooks/useCommand";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { getLocalizedText } from "../../../utils/format";
import { navigateWhenFocused } from "../../../utils/navigation";
import { showToast } from "../../../utils/toast";
import { buildFieldRules } from "../../../utils/validation";
import NoteField from "../details/NoteField";
import { getSavedPlaceTitle } from "./savedPlaces";

// Only a place of kind `other` has a label, and there the server requires it.
const LABEL_RULES = buildFieldRules({ ...INPUT_RULES.createSavedPlace.label, isRequired: true });

function AddressCard({ address, onChange }) {
  const { t } = useTranslation("places");
  return (
    <Card style={styles.addressCard}>
      <View style={styles.map}>
        <MapCanvas focus={[address]} isInteractive={false} centerOverlay={<Pin kind="saved" />} />
      </View>
      <ListRow
        title={getPlaceName(address)}
        subtitle={getLocalizedText(address.areas)}
        trailing={
          <Button title={t("saved.change")} variant="secondary" isCompact onPress={onChange} />
        }
      />
    </Card>
  );
}

/** Route params: `savedPlace`, which is only `{ kind }` for a new one, and any `newAddress`. */
export default function SavedPlaceFormScreen({ navigation, route }) {
  const { t } = useTranslation("places");
  const { savedPlace, newAddress } = route.params;
  const { id: savedPlaceId, kind } = savedPlace;
  const address = newAddress ?? savedPlace;
  const title = getSavedPlaceTitle(savedPlace);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { label: savedPlace.label ?? "", note: savedPlace.note ?? "" },
  });
  useDiscardConfirmation(formState.isDirty || Boolean(newAddress));

  function closeForm(message) {
    showToast("success", message);
    // useDiscardConfirmation intercepts `goBack` but not `popTo`, and saved input needs no prompt.
    navigateWhenFocused(navigation, () =>
      navigation.popTo(navigation.getState().routes.at(-2).name),
    );
  }

  const saveOptions = { onSuccess: () => closeForm(t("saved.savedToast")) };
  const createPlace = useCommand(useCreateSavedPlaceMutation(), saveOptions);
  const updatePlace = useCommand(useUpdateSavedPlaceMutation(), saveOptions);
  const savePlace = savedPlaceId ? updatePlace : createPlace;
  const deletePlace = useDestructiveCommand(useDeleteSavedPlaceMutation(), {
    dialog: {
      icon: "trash",
      title: t("saved.deleteTitle"),
      message: t("saved.deleteMessage", { title }),
      confirmLabel: t("saved.deleteConfirm"),
    },
    onSuccess: () => closeForm(t("saved.deletedToast")),
  });

  const submitForm = handleSubmit(({ label, note }) => {
    const { lat, lng, names, areas } = address;
    return savePlace.send({ savedPlaceId, body: { kind, label, note, lat, lng, names, areas } });
  });

  return (
    <Screen
      header={{ title: savedPlace.label ? t("saved.editTitle") : title }}
      footer={
        <Button
          title={t("common:actions.save")}
          isLoading={savePlace.isPending}
          onPress={submitForm}
        />
      }
    >
      <AddressCard
        address={address}
        onChange={() => navigation.navigate("AddressSearch", { savedPlace })}
      />
      {kind === SavedPlaceKind.OTHER && (
        <FormField
          control={control}
          name="label"
          rules={LABEL_RULES}
          label={t("saved.label")}
          placeholder={t("saved.labelPlaceholder")}
          onSubmitEditing={submitForm}
        />
      )}
      <NoteField control={control} hint={t("saved.noteHint")} />
      {savedPlaceId && (
        <Button
          title={t("saved.delete")}
          icon="trash-outline"
          variant="dangerLink"
          isCompact
          isLoading={deletePlace.isPending}
          onPress={() => deletePlace.send({ savedPlaceId })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addressCard: { paddingTop: 0, overflow: "hidden" },
  map: { height: 180, marginHorizontal: -SPACING.medium },
});
