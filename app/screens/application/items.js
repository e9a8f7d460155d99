import { ApplicationState, PhotoKind } from "../../api/generated/enums";

export const FIELD_GROUPS = [
  { name: "personal", icon: "person", fieldNames: ["fullName", "dateOfBirth", "town"] },
  { name: "vehicle", icon: "card", fieldNames: ["licenceNumber", "plate", "vehicleColour"] },
];

export const FIELD_NAMES = FIELD_GROUPS.flatMap(({ fieldNames }) => fieldNames);

export const PHOTO_KINDS = Object.values(PhotoKind);

export const STEP_NAMES = [...FIELD_GROUPS.map(({ name }) => name), "photos", "review"];

/** A driver's update has only some of the items. */
export function filterRequiredItems({ updateKind, requiredItems }, itemNames) {
  return updateKind ? itemNames.filter((name) => requiredItems.includes(name)) : itemNames;
}

/** `itemName` is a field's name or a photo's kind. */
export function isItemEditable({ state, flags }, itemName) {
  if (state === ApplicationState.NEEDS_CHANGES)
    return flags.some(({ field }) => field === itemName);
  return state === ApplicationState.DRAFT;
}
