import { api } from "../../api/generated/endpoints";
import { sendMutation } from "../requests";

export const { useSaveAndSubmitApplicationMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Two requests as one command. The server accepts a repeat of either, so a retry is safe. */
    saveAndSubmitApplication: build.mutation({
      async queryFn({ applicationId, body }, { dispatch }) {
        const { updateApplication, submitApplication } = api.endpoints;
        const { error } = await dispatch(sendMutation(updateApplication, { applicationId, body }));
        if (error) return { error };
        return dispatch(sendMutation(submitApplication, { applicationId }));
      },
    }),
  }),
});
