// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "accounts",
  "applications",
  "config",
  "places",
  "gifts",
  "points",
  "push",
  "saved_places",
  "stores",
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: build.mutation({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["accounts"],
      }),
      verifyCode: build.mutation({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["accounts"],
      }),
      signOut: build.mutation({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      getProfile: build.query({
        query: () => ({ url: `/me` }),
        providesTags: ["accounts"],
      }),
      updateProfile: build.mutation({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["accounts"],
      }),
      registerUser: build.mutation({
        query: (queryArg) => ({
          url: `/me/registration`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["accounts"],
      }),
      getCurrentApplication: build.query({
        query: () => ({ url: `/applications/current` }),
        providesTags: ["applications"],
      }),
      createApplication: build.mutation({
        query: (queryArg) => ({
          url: `/applications`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["applications"],
      }),
      updateApplication: build.mutation({
        query: (queryArg) => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["applications"],
      }),
      uploadApplicationPhoto: build.mutation({
        query: (queryArg) => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/photos/${encodeURIComponent(String(queryArg.kind))}`,
          method: "PUT",
          body: queryArg.photoUpload,
        }),
        invalidatesTags: ["applications"],
      }),
      downloadApplicationPhoto: build.query({
        query: (queryArg) => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/photos/${encodeURIComponent(String(queryArg.kind))}`,
        }),
        providesTags: ["applications"],
      }),
      submitApplication: build.mutation({
        query: (queryArg) => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/submit`,
          method: "POST",
        }),
        invalidatesTags: ["applications"],
      }),
      getConfig: build.query({
        query: () => ({ url: `/config` }),
        providesTags: ["config"],
      }),
      searchPlaces: build.query({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            query: queryArg.query,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["places"],
      }),
      reverseGeocode: build.query({
        query: (queryArg) => ({
          url: `/places/reverse`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["places"],
      }),
      listGifts: build.query({
        query: () => ({ url: `/gifts` }),
        providesTags: ["gifts"],
      }),
      getGiftPicture: build.query({
        query: (queryArg) => ({
          url: `/gifts/${encodeURIComponent(String(queryArg.giftId))}/pictures/${encodeURIComponent(String(queryArg.version))}`,
        }),
        providesTags: ["gifts"],
      }),
      reserveGift: build.mutation({
        query: (queryArg) => ({
          url: `/gifts/${encodeURIComponent(String(queryArg.giftId))}/reserve`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["gifts"],
      }),
      listReservations: build.query({
        query: (queryArg) => ({
          url: `/reservations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["gifts"],
      }),
      listActiveReservations: build.query({
        query: () => ({ url: `/reservations/active` }),
        providesTags: ["gifts"],
      }),
      getReservation: build.query({
        query: (queryArg) => ({
          url: `/reservations/${encodeURIComponent(String(queryArg.reservationId))}`,
        }),
        providesTags: ["gifts"],
      }),
      cancelReservation: build.mutation({
        query: (queryArg) => ({
          url: `/reservations/${encodeURIComponent(String(queryArg.reservationId))}/cancel`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["gifts"],
      }),
      scanReservation: build.mutation({
        query: (queryArg) => ({
          url: `/scan`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["gifts"],
      }),
      listPointsEntries: build.query({
        query: (queryArg) => ({
          url: `/points/entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["points"],
      }),
      registerPushToken: build.mutation({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["push"],
      }),
      listSavedPlaces: build.query({
        query: () => ({ url: `/me/saved-places` }),
        providesTags: ["saved_places"],
      }),
      createSavedPlace: build.mutation({
        query: (queryArg) => ({
          url: `/me/saved-places`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["saved_places"],
      }),
      updateSavedPlace: build.mutation({
        query: (queryArg) => ({
          url: `/me/saved-places/${encodeURIComponent(String(queryArg.savedPlaceId))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["saved_places"],
      }),
      deleteSavedPlace: build.mutation({
        query: (queryArg) => ({
          url: `/me/saved-places/${encodeURIComponent(String(queryArg.savedPlaceId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["saved_places"],
      }),
      listStores: build.query({
        query: () => ({ url: `/stores` }),
        providesTags: ["stores"],
      }),
      getCounterStore: build.query({
        query: () => ({ url: `/counter/store` }),
        providesTags: ["stores"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useRegisterUserMutation,
  useGetCurrentApplicationQuery,
  useCreateApplicationMutation,
  useUpdateApplicationMutation,
  useUploadApplicationPhotoMutation,
  useDownloadApplicationPhotoQuery,
  useSubmitApplicationMutation,
  useGetConfigQuery,
  useSearchPlacesQuery,
  useReverseGeocodeQuery,
  useListGiftsQuery,
  useGetGiftPictureQuery,
  useReserveGiftMutation,
  useListReservationsQuery,
  useListActiveReservationsQuery,
  useGetReservationQuery,
  useCancelReservationMutation,
  useScanReservationMutation,
  useListPointsEntriesQuery,
  useRegisterPushTokenMutation,
  useListSavedPlacesQuery,
  useCreateSavedPlaceMutation,
  useUpdateSavedPlaceMutation,
  useDeleteSavedPlaceMutation,
  useListStoresQuery,
  useGetCounterStoreQuery,
} = injectedRtkApi;
