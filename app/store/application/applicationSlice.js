import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { pickNewerSnapshot } from "../snapshots";

/**
 * What the applicant has done on this phone since the application's last transition.
 * `localPhotos` maps a kind to `{ fileName, uploadedUrl }`. `pickingKind` is the slot that the
 * camera or gallery is open for.
 */
const EMPTY_DRAFT = { typedValues: {}, stepIndex: 0, localPhotos: {}, pickingKind: null };

const applicationReceived = isAnyOf(
  createSocketEventAction("application:update"),
  api.endpoints.createApplication.matchFulfilled,
  api.endpoints.updateApplication.matchFulfilled,
  api.endpoints.submitApplication.matchFulfilled,
);

export function findPhotoUrl(application, kind) {
  return application?.photos.find((photo) => photo.kind === kind)?.url;
}

function storeApplication(state, incomingApplication) {
  const application = pickNewerSnapshot(state.snapshot, incomingApplication);
  const hasTransitioned = ["id", "state", "reviewedAt"].some(
    (key) => application[key] !== state.snapshot?.[key],
  );
  if (hasTransitioned) Object.assign(state, EMPTY_DRAFT);
  state.snapshot = application;
}

function listUnsentKinds({ localPhotos }) {
  return Object.keys(localPhotos).filter((kind) => !localPhotos[kind].uploadedUrl);
}

/** `snapshot` is undefined until the server has answered, and null without an application. */
export const applicationSlice = createSlice({
  name: "application",
  initialState: { snapshot: undefined, ...EMPTY_DRAFT },
  reducers: {
    valuesTyped(state, { payload: values }) {
      Object.assign(state.typedValues, values);
    },
    stepOpened(state, { payload: stepIndex }) {
      state.stepIndex = stepIndex;
    },
    pickerOpened(state, { payload: kind }) {
      state.pickingKind = kind;
    },
    pickerClosed(state) {
      state.pickingKind = null;
    },
    photoStored(state, { payload: { kind, fileName } }) {
      state.localPhotos[kind] = { fileName, uploadedUrl: null };
    },
    photoUploaded(state, { payload: { kind, application } }) {
      state.localPhotos[kind].uploadedUrl = findPhotoUrl(application, kind);
      state.snapshot = pickNewerSnapshot(state.snapshot, application);
    },
    photoRefused(state, { payload: { kind } }) {
      delete state.localPhotos[kind];
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(applicationReceived, (state, { payload }) => storeApplication(state, payload))
      .addMatcher(api.endpoints.getCurrentApplication.matchFulfilled, (state, { payload }) => {
        if (payload.application) storeApplication(state, payload.application);
        else state.snapshot ??= null;
      }),
  selectors: {
    selectApplication: (state) => state.snapshot,
    selectTypedValues: (state) => state.typedValues,
    selectStepIndex: (state) => state.stepIndex,
    selectPickingKind: (state) => state.pickingKind,
    selectLocalPhotos: (state) => state.localPhotos,
    selectUnsentKinds: listUnsentKinds,
    selectHasUnsentInput: (state) =>
      Object.keys(state.typedValues).length > 0 || listUnsentKinds(state).length > 0,
  },
});

export const {
  valuesTyped,
  stepOpened,
  pickerOpened,
  pickerClosed,
  photoStored,
  photoUploaded,
  photoRefused,
} = applicationSlice.actions;
export const {
  selectApplication,
  selectTypedValues,
  selectStepIndex,
  selectPickingKind,
  selectLocalPhotos,
  selectUnsentKinds,
  selectHasUnsentInput,
} = applicationSlice.selectors;
