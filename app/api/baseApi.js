import { createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";

/** The API slice. generated/endpoints.js adds one endpoint for each operation of the server. */
export const baseApi = createApi({
  baseQuery({ body, ...config }, { endpoint, extra, signal }) {
    const request = { ...config, data: body, signal };
    const acceptsKey = "Idempotency-Key" in (config.headers ?? {});
    return acceptsKey
      ? extra.sendCommand(endpoint, request)
      : extra.connection.sendRequest(request);
  },
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action, { reducerPath }) {
    if (action.type === REHYDRATE && action.key === reducerPath && action.payload) {
      return {
        queries: action.payload.queries ?? {},
        mutations: {},
        provided: action.payload.provided ?? {},
      };
    }
  },
  endpoints: (build) => ({
    /** Accumulates the pages of one of the generated PAGED_LISTS. */
    getPages: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { url, params }, pageParam }) => ({
        url,
        params: { ...params, cursor: pageParam || undefined },
      }),
      providesTags: (_pages, _error, { tag }) => [tag],
    }),
  }),
});
