// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const INPUT_RULES = {
  requestCode: { phone: { isRequired: true, minLength: 1, maxLength: 40 } },
  verifyCode: {
    phone: { isRequired: true, minLength: 1, maxLength: 40 },
    code: { isRequired: true, minLength: 6, maxLength: 6 },
  },
  updateProfile: {
    name: { isRequired: false, minLength: 1, maxLength: 60 },
    locale: { isRequired: false },
  },
  registerUser: {
    name: { isRequired: true, minLength: 1, maxLength: 60 },
    inviteCode: { isRequired: false, minLength: 0, maxLength: 20 },
  },
  createApplication: {
    fullName: { isRequired: false, minLength: 3, maxLength: 80 },
    dateOfBirth: { isRequired: false },
    town: { isRequired: false, minLength: 2, maxLength: 60 },
    licenceNumber: { isRequired: false, minLength: 4, maxLength: 20, pattern: ".*[0-9٠-٩۰-۹]" },
    plate: { isRequired: false, minLength: 2, maxLength: 12, pattern: ".*[0-9٠-٩۰-۹]" },
    vehicleColour: { isRequired: false },
  },
  updateApplication: {
    fullName: { isRequired: false, minLength: 3, maxLength: 80 },
    dateOfBirth: { isRequired: false },
    town: { isRequired: false, minLength: 2, maxLength: 60 },
    licenceNumber: { isRequired: false, minLength: 4, maxLength: 20, pattern: ".*[0-9٠-٩۰-۹]" },
    plate: { isRequired: false, minLength: 2, maxLength: 12, pattern: ".*[0-9٠-٩۰-۹]" },
    vehicleColour: { isRequired: false },
  },
  reserveGift: { storeId: { isRequired: true }, costPoints: { isRequired: false } },
  scanReservation: { qrToken: { isRequired: true, minLength: 1, maxLength: 7089 } },
  registerPushToken: { token: { isRequired: true, minLength: 1, maxLength: 500 } },
  createSavedPlace: {
    lat: { isRequired: true, minimum: -90, maximum: 90 },
    lng: { isRequired: true, minimum: -180, maximum: 180 },
    kind: { isRequired: true },
    label: { isRequired: false, minLength: 0, maxLength: 40 },
    names: { isRequired: false },
    areas: { isRequired: false },
  },
  updateSavedPlace: {
    lat: { isRequired: true, minimum: -90, maximum: 90 },
    lng: { isRequired: true, minimum: -180, maximum: 180 },
    kind: { isRequired: true },
    label: { isRequired: false, minLength: 0, maxLength: 40 },
    names: { isRequired: false },
    areas: { isRequired: false },
  },
};
