import { api } from "../../api/generated/endpoints";

export const { useSaveAndSubmitApplicationMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Two requests as one command. The server accepts a repeat of either, so a retry is safe. */
    saveAndSubmitApplication: build.mutation({
      async queryFn({ applicationId, body }, { dispatch }) {
        const { updateApplication, submitApplication } = api.endpoints;
        const options = { track: false };
        const { error } = await dispatch(
          updateApplication.initiate({ applicationId, body }, options),
        );
        if (error) return { error };
        return dispatch(submitApplication.initiate({ applicationId }, options));
      },
    }),
  }),
});
