import { PhotoKind } from "../../app/api/generated/enums";

export const APPLICATION_FIELDS = {
  fullName: "Georges Khoury",
  dateOfBirth: "1990-03-14",
  town: "Batroun",
  licenceNumber: "2841937",
  plate: "M 482193",
  vehicleColour: "red",
};

export function buildApplication(overrides) {
  return {
    id: "application-1",
    version: 1,
    userId: "user-1",
    state: "draft",
    updateKind: null,
    requiredItems: [...Object.keys(APPLICATION_FIELDS), ...Object.values(PhotoKind)],
    fields: APPLICATION_FIELDS,
    photos: [],
    flags: [],
    rejectionNote: null,
    submittedAt: null,
    reviewedAt: null,
    createdAt: "2027-01-09T08:00:00+00:00",
    ...overrides,
  };
}
