// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "accounts",
  "privacy",
  "app_errors",
  "applications",
  "cash",
  "chat",
  "config",
  "delivery_links",
  "deliveries",
  "dispatch",
  "driver_photos",
  "earnings",
  "places",
  "gifts",
  "points",
  "push",
  "rides",
  "saved_places",
  "stores",
  "support",
  "tracking",
  "trusted_contacts",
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
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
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
      deleteAccount: build.mutation({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["privacy"],
      }),
      registerUser: build.mutation({
        query: (queryArg) => ({
          url: `/me/registration`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["accounts"],
      }),
      changePhone: build.mutation({
        query: (queryArg) => ({
          url: `/me/phone`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["accounts"],
      }),
      getCommandResult: build.query({
        query: (queryArg) => ({
          url: `/me/commands/${encodeURIComponent(String(queryArg.idempotencyKey))}`,
        }),
        providesTags: ["accounts"],
      }),
      reportAppError: build.mutation({
        query: (queryArg) => ({
          url: `/app-errors`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["app_errors"],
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
      startDriverUpdate: build.mutation({
        query: (queryArg) => ({
          url: `/applications/updates`,
          method: "POST",
          body: queryArg.body,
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
          body: queryArg.body,
        }),
        invalidatesTags: ["applications"],
      }),
      listCashBalances: build.query({
        query: () => ({ url: `/cash-balances` }),
        providesTags: ["cash"],
      }),
      listDailyTotals: build.query({
        query: (queryArg) => ({
          url: `/cash-days`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["cash"],
      }),
      reportCashHandover: build.mutation({
        query: (queryArg) => ({
          url: `/cash-handovers`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["cash"],
      }),
      confirmCashReceipt: build.mutation({
        query: (queryArg) => ({
          url: `/cash-receipts`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["cash"],
      }),
      reportPackageHandover: build.mutation({
        query: (queryArg) => ({
          url: `/package-handovers`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["cash"],
      }),
      confirmPackageReceipt: build.mutation({
        query: (queryArg) => ({
          url: `/package-receipts`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["cash"],
      }),
      importDebtReminders: build.mutation({
        query: (queryArg) => ({
          url: `/debt-reminders`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["cash"],
      }),
      listMessages: build.query({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/messages`,
        }),
        providesTags: ["chat"],
      }),
      sendMessage: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/messages`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["chat"],
      }),
      markMessagesRead: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/messages/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["chat"],
      }),
      getConfig: build.query({
        query: () => ({ url: `/config` }),
        providesTags: ["config"],
      }),
      getLinkedDelivery: build.query({
        query: (queryArg) => ({
          url: `/delivery-links/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ["delivery_links"],
      }),
      setDeliveryLocation: build.mutation({
        query: (queryArg) => ({
          url: `/delivery-links/${encodeURIComponent(String(queryArg.token))}/location`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["delivery_links"],
      }),
      acceptDeliveryFee: build.mutation({
        query: (queryArg) => ({
          url: `/delivery-links/${encodeURIComponent(String(queryArg.token))}/accept`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["delivery_links"],
      }),
      declineDeliveryFee: build.mutation({
        query: (queryArg) => ({
          url: `/delivery-links/${encodeURIComponent(String(queryArg.token))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["delivery_links"],
      }),
      cancelLinkedDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/delivery-links/${encodeURIComponent(String(queryArg.token))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["delivery_links"],
      }),
      searchDeliveryPlaces: build.query({
        query: (queryArg) => ({
          url: `/delivery-links/${encodeURIComponent(String(queryArg.token))}/places`,
          params: {
            query: queryArg.query,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["delivery_links"],
      }),
      reverseGeocodeDeliveryLocation: build.query({
        query: (queryArg) => ({
          url: `/delivery-links/${encodeURIComponent(String(queryArg.token))}/places/reverse`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["delivery_links"],
      }),
      createDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["deliveries"],
      }),
      listActiveDeliveries: build.query({
        query: () => ({ url: `/deliveries/active` }),
        providesTags: ["deliveries"],
      }),
      listFinishedDeliveries: build.query({
        query: (queryArg) => ({
          url: `/deliveries/finished`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            storeId: queryArg.storeId,
          },
        }),
        providesTags: ["deliveries"],
      }),
      listCustomers: build.query({
        query: (queryArg) => ({
          url: `/customers`,
          params: {
            phone: queryArg.phone,
          },
        }),
        providesTags: ["deliveries"],
      }),
      getDelivery: build.query({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}`,
        }),
        providesTags: ["deliveries"],
      }),
      setOrderLocation: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/location`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["deliveries"],
      }),
      recordFeeAgreement: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/fee-agreement`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["deliveries"],
      }),
      dismissFailedOrder: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/dismiss`,
          method: "POST",
        }),
        invalidatesTags: ["deliveries"],
      }),
      cancelDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["deliveries"],
      }),
      releaseDeliveryDriver: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/release-driver`,
          method: "POST",
        }),
        invalidatesTags: ["deliveries"],
      }),
      closeFlaggedDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/close`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["deliveries"],
      }),
      resendDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/resend`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["deliveries"],
      }),
      acceptDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["deliveries"],
      }),
      declineDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["deliveries"],
      }),
      pickUpDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/pickup`,
          method: "POST",
        }),
        invalidatesTags: ["deliveries"],
      }),
      completeDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/complete`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["deliveries"],
      }),
      failDelivery: build.mutation({
        query: (queryArg) => ({
          url: `/deliveries/${encodeURIComponent(String(queryArg.deliveryId))}/fail`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["deliveries"],
      }),
      listNearbyDrivers: build.query({
        query: (queryArg) => ({
          url: `/drivers/nearby`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["dispatch"],
      }),
      listBusyAreas: build.query({
        query: () => ({ url: `/driver/busy-areas` }),
        providesTags: ["dispatch"],
      }),
      setPhotoConsent: build.mutation({
        query: (queryArg) => ({
          url: `/driver/photo-consent`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["driver_photos"],
      }),
      getDriverPhoto: build.query({
        query: (queryArg) => ({
          url: `/driver-photos/${encodeURIComponent(String(queryArg.photoId))}`,
        }),
        providesTags: ["driver_photos"],
      }),
      getTodayEarnings: build.query({
        query: () => ({ url: `/driver/earnings/today` }),
        providesTags: ["earnings"],
      }),
      getEarnings: build.query({
        query: (queryArg) => ({
          url: `/driver/earnings`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["earnings"],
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
      estimateRide: build.query({
        query: (queryArg) => ({
          url: `/estimates`,
          method: "POST",
          body: queryArg.body,
        }),
        providesTags: [],
      }),
      createRide: build.mutation({
        query: (queryArg) => ({
          url: `/rides`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["rides"],
      }),
      listRides: build.query({
        query: (queryArg) => ({
          url: `/rides`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            role: queryArg.role,
          },
        }),
        providesTags: ["rides"],
      }),
      getActiveRide: build.query({
        query: () => ({ url: `/rides/active` }),
        providesTags: ["rides"],
      }),
      getRide: build.query({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}`,
        }),
        providesTags: ["rides"],
      }),
      acceptRideOffer: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["rides"],
      }),
      declineRideOffer: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["rides"],
      }),
      arriveAtPickup: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/arrive`,
          method: "POST",
        }),
        invalidatesTags: ["rides"],
      }),
      submitRidePin: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/pin`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rides"],
      }),
      setCallPermission: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/call-permission`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["rides"],
      }),
      estimateDestinationChange: build.query({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/destination/estimate`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["rides"],
      }),
      changeRideDestination: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/destination`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rides"],
      }),
      acknowledgeDestination: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/destination/acknowledge`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rides"],
      }),
      dropOffRider: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/dropoff`,
          method: "POST",
        }),
        invalidatesTags: ["rides"],
      }),
      resumeRide: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/resume`,
          method: "POST",
        }),
        invalidatesTags: ["rides"],
      }),
      completeRide: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/complete`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rides"],
      }),
      cancelBookedRide: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/cancel`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rides"],
      }),
      releaseRideDriver: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/release-driver`,
          method: "POST",
        }),
        invalidatesTags: ["rides"],
      }),
      rateRide: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/rating`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rides"],
      }),
      shareRide: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/share`,
          method: "POST",
        }),
        invalidatesTags: ["rides"],
      }),
      getSharedTrip: build.query({
        query: (queryArg) => ({
          url: `/shared-trips/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ["rides"],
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
      setStorePhone: build.mutation({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/phone`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["stores"],
      }),
      getCounterStore: build.query({
        query: () => ({ url: `/counter/store` }),
        providesTags: ["stores"],
      }),
      createTicket: build.mutation({
        query: (queryArg) => ({
          url: `/tickets`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["support"],
      }),
      listTickets: build.query({
        query: (queryArg) => ({
          url: `/tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["support"],
      }),
      listTicketJobs: build.query({
        query: () => ({ url: `/tickets/jobs` }),
        providesTags: ["support"],
      }),
      getTicket: build.query({
        query: (queryArg) => ({
          url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}`,
        }),
        providesTags: ["support"],
      }),
      createTicketReply: build.mutation({
        query: (queryArg) => ({
          url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/replies`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["support"],
      }),
      markTicketRead: build.mutation({
        query: (queryArg) => ({
          url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["support"],
      }),
      createAlert: build.mutation({
        query: (queryArg) => ({
          url: `/alerts`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["support"],
      }),
      updateAlertPosition: build.mutation({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.ticketId))}/position`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["support"],
      }),
      markAlertSafe: build.mutation({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.ticketId))}/safe`,
          method: "POST",
        }),
        invalidatesTags: ["support"],
      }),
      leaveRide: build.mutation({
        query: (queryArg) => ({
          url: `/rides/${encodeURIComponent(String(queryArg.rideId))}/leave`,
          method: "POST",
        }),
        invalidatesTags: ["support"],
      }),
      getDriverState: build.query({
        query: () => ({ url: `/driver/state` }),
        providesTags: ["tracking"],
      }),
      changeDriverStatus: build.mutation({
        query: (queryArg) => ({
          url: `/driver/status`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["tracking"],
      }),
      uploadDriverLocations: build.mutation({
        query: (queryArg) => ({
          url: `/driver/locations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["tracking"],
      }),
      signOut: build.mutation({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      listTrustedContacts: build.query({
        query: () => ({ url: `/trusted-contacts` }),
        providesTags: ["trusted_contacts"],
      }),
      createTrustedContact: build.mutation({
        query: (queryArg) => ({
          url: `/trusted-contacts`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["trusted_contacts"],
      }),
      deleteTrustedContact: build.mutation({
        query: (queryArg) => ({
          url: `/trusted-contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["trusted_contacts"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useRegisterUserMutation,
  useChangePhoneMutation,
  useGetCommandResultQuery,
  useReportAppErrorMutation,
  useGetCurrentApplicationQuery,
  useCreateApplicationMutation,
  useStartDriverUpdateMutation,
  useUpdateApplicationMutation,
  useUploadApplicationPhotoMutation,
  useDownloadApplicationPhotoQuery,
  useSubmitApplicationMutation,
  useListCashBalancesQuery,
  useListDailyTotalsQuery,
  useReportCashHandoverMutation,
  useConfirmCashReceiptMutation,
  useReportPackageHandoverMutation,
  useConfirmPackageReceiptMutation,
  useImportDebtRemindersMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useMarkMessagesReadMutation,
  useGetConfigQuery,
  useGetLinkedDeliveryQuery,
  useSetDeliveryLocationMutation,
  useAcceptDeliveryFeeMutation,
  useDeclineDeliveryFeeMutation,
  useCancelLinkedDeliveryMutation,
  useSearchDeliveryPlacesQuery,
  useReverseGeocodeDeliveryLocationQuery,
  useCreateDeliveryMutation,
  useListActiveDeliveriesQuery,
  useListFinishedDeliveriesQuery,
  useListCustomersQuery,
  useGetDeliveryQuery,
  useSetOrderLocationMutation,
  useRecordFeeAgreementMutation,
  useDismissFailedOrderMutation,
  useCancelDeliveryMutation,
  useReleaseDeliveryDriverMutation,
  useCloseFlaggedDeliveryMutation,
  useResendDeliveryMutation,
  useAcceptDeliveryMutation,
  useDeclineDeliveryMutation,
  usePickUpDeliveryMutation,
  useCompleteDeliveryMutation,
  useFailDeliveryMutation,
  useListNearbyDriversQuery,
  useListBusyAreasQuery,
  useSetPhotoConsentMutation,
  useGetDriverPhotoQuery,
  useGetTodayEarningsQuery,
  useGetEarningsQuery,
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
  useEstimateRideQuery,
  useCreateRideMutation,
  useListRidesQuery,
  useGetActiveRideQuery,
  useGetRideQuery,
  useAcceptRideOfferMutation,
  useDeclineRideOfferMutation,
  useArriveAtPickupMutation,
  useSubmitRidePinMutation,
  useSetCallPermissionMutation,
  useEstimateDestinationChangeQuery,
  useChangeRideDestinationMutation,
  useAcknowledgeDestinationMutation,
  useDropOffRiderMutation,
  useResumeRideMutation,
  useCompleteRideMutation,
  useCancelBookedRideMutation,
  useReleaseRideDriverMutation,
  useRateRideMutation,
  useShareRideMutation,
  useGetSharedTripQuery,
  useListSavedPlacesQuery,
  useCreateSavedPlaceMutation,
  useUpdateSavedPlaceMutation,
  useDeleteSavedPlaceMutation,
  useListStoresQuery,
  useSetStorePhoneMutation,
  useGetCounterStoreQuery,
  useCreateTicketMutation,
  useListTicketsQuery,
  useListTicketJobsQuery,
  useGetTicketQuery,
  useCreateTicketReplyMutation,
  useMarkTicketReadMutation,
  useCreateAlertMutation,
  useUpdateAlertPositionMutation,
  useMarkAlertSafeMutation,
  useLeaveRideMutation,
  useGetDriverStateQuery,
  useChangeDriverStatusMutation,
  useUploadDriverLocationsMutation,
  useSignOutMutation,
  useListTrustedContactsQuery,
  useCreateTrustedContactMutation,
  useDeleteTrustedContactMutation,
} = injectedRtkApi;
