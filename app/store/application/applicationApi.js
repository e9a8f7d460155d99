import { api } from "../../api/generated/endpoints";
import { ApplicationState } from "../../api/generated/enums";
import { dispatchResponse, sendMutation } from "../requests";
import { applicationReceived, selectApplication } from "./applicationSlice";

function selectIsSubmitted(state) {
  return selectApplication(state)?.state === ApplicationState.SUBMITTED;
}

/** @param {import("../../api/generated/types").Application | null} application */
export function receiveApplication(application) {
  return (dispatch, getState, { services }) => {
    const wasSubmitted = selectIsSubmitted(getState());
    dispatch(applicationReceived(application));
    if (!wasSubmitted && selectIsSubmitted(getState())) services.photos.deleteAllPhotos();
  };
}

export const APPLICATION_ENDPOINTS = {
  getCurrentApplication: {
    onQueryStarted: dispatchResponse(({ application }) => receiveApplication(application)),
  },
  createApplication: { onQueryStarted: dispatchResponse(receiveApplication) },
  startDriverUpdate: { onQueryStarted: dispatchResponse(receiveApplication) },
  updateApplication: { onQueryStarted: dispatchResponse(receiveApplication) },
  submitApplication: { onQueryStarted: dispatchResponse(receiveApplication) },
};

export const { useSaveAndSubmitApplicationMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Sends updateApplication, then submitApplication. Both are idempotent, so a retry is safe. */
    saveAndSubmitApplication: build.mutation({
      async queryFn({ applicationId, body, confirmedFields }, { dispatch }) {
        const { updateApplication, submitApplication } = api.endpoints;
        const { error } = await dispatch(sendMutation(updateApplication, { applicationId, body }));
        if (error) return { error };
        return dispatch(
          sendMutation(submitApplication, { applicationId, body: { confirmedFields } }),
        );
      },
    }),
  }),
});
