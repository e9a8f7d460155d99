import { createSlice } from "@reduxjs/toolkit";
import { ApplicationState } from "../../api/generated/enums";
import { pickNewerSnapshot } from "../snapshots";

/** The states in which a reviewer can change the application. */
export const REVIEW_STATES = [ApplicationState.SUBMITTED, ApplicationState.NEEDS_CHANGES];

/**
 * What the applicant has done on this phone since the application's last transition.
 * `localPhotos` maps a kind to `{ fileName, uploadedUrl }`. `pickingKind` is the slot that the
 * camera or gallery is open for.
 */
const EMPTY_DRAFT = { typedValues: {}, stepIndex: 0, localPhotos: {}, pickingKind: null };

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

/** `snapshot` is undefined before the first response, and null without an application. */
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
    photoRejected(state, { payload: { kind } }) {
      delete state.localPhotos[kind];
    },
    applicationReceived(state, { payload: application }) {
      if (application) storeApplication(state, application);
      else state.snapshot ??= null;
    },
  },
  selectors: {
    selectApplication: (state) => state.snapshot,
    selectMayBeUnderReview: ({ snapshot }) =>
      snapshot === undefined || REVIEW_STATES.includes(snapshot?.state),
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
  photoRejected,
  applicationReceived,
} = applicationSlice.actions;
export const {
  selectApplication,
  selectMayBeUnderReview,
  selectTypedValues,
  selectStepIndex,
  selectPickingKind,
  selectLocalPhotos,
  selectUnsentKinds,
  selectHasUnsentInput,
} = applicationSlice.selectors;
