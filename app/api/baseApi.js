import { createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";

/** The API slice. generated/endpoints.js adds one endpoint for each operation of the server. */
export const baseApi = createApi({
  baseQuery: ({ body, ...config }, { extra, signal }) =>
    extra.connection.sendRequest({ ...config, data: body, signal }),
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action, { reducerPath }) {
    if (action.type === REHYDRATE && action.key === reducerPath && action.payload) {
      return {
        queries: action.payload.queries ?? {},
        mutations: {},
        provided: { tags: {}, keys: {} },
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
