// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export type RequestCodeApiResponse = /** status 200 OK */ CodeRequest;
export type RequestCodeApiArg = {
  body: Phone;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Session;
export type VerifyCodeApiArg = {
  "Idempotency-Key"?: string;
  body: Verification;
};
export type GetProfileApiResponse = /** status 200 OK */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ User;
export type UpdateProfileApiArg = {
  body: ProfileUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type RegisterUserApiResponse = /** status 200 OK */ User;
export type RegisterUserApiArg = {
  body: Registration;
};
export type ChangePhoneApiResponse = /** status 200 OK */ User;
export type ChangePhoneApiArg = {
  body: Verification;
};
export type GetCommandResultApiResponse = /** status 200 OK */ CommandResult;
export type GetCommandResultApiArg = {
  idempotencyKey: string;
};
export type ReportAppErrorApiResponse = unknown;
export type ReportAppErrorApiArg = {
  body: AppError;
};
export type GetCurrentApplicationApiResponse = /** status 200 OK */ CurrentApplication;
export type GetCurrentApplicationApiArg = void;
export type CreateApplicationApiResponse = /** status 201 Created */ Application;
export type CreateApplicationApiArg = {
  "Idempotency-Key"?: string;
  body: ApplicationFields;
};
export type StartDriverUpdateApiResponse = /** status 200 OK */ Application;
export type StartDriverUpdateApiArg = {
  body: DriverUpdate;
};
export type UpdateApplicationApiResponse = /** status 200 OK */ Application;
export type UpdateApplicationApiArg = {
  applicationId: string;
  body: ApplicationFields;
};
export type UploadApplicationPhotoApiResponse = /** status 200 OK */ Application;
export type UploadApplicationPhotoApiArg = {
  applicationId: string;
  kind: "id_front" | "id_back" | "licence" | "vehicle" | "selfie";
  photoUpload: PhotoUpload;
};
export type DownloadApplicationPhotoApiResponse = /** status 200 OK */ Blob;
export type DownloadApplicationPhotoApiArg = {
  applicationId: string;
  kind: "id_front" | "id_back" | "licence" | "vehicle" | "selfie";
};
export type SubmitApplicationApiResponse = /** status 200 OK */ Application;
export type SubmitApplicationApiArg = {
  applicationId: string;
  body: Submission;
};
export type ListCashBalancesApiResponse = /** status 200 OK */ Balances;
export type ListCashBalancesApiArg = void;
export type ListDailyTotalsApiResponse = /** status 200 OK */ CashDayPage;
export type ListDailyTotalsApiArg = {
  cursor?: string | null;
};
export type ReportCashHandoverApiResponse = /** status 200 OK */ Balances;
export type ReportCashHandoverApiArg = {
  body: DeliveryIds;
};
export type ConfirmCashReceiptApiResponse = /** status 200 OK */ Balances;
export type ConfirmCashReceiptApiArg = {
  body: DeliveryIds;
};
export type ReportPackageHandoverApiResponse = /** status 200 OK */ Balances;
export type ReportPackageHandoverApiArg = {
  body: DeliveryIds;
};
export type ConfirmPackageReceiptApiResponse = /** status 200 OK */ Balances;
export type ConfirmPackageReceiptApiArg = {
  body: DeliveryIds;
};
export type ImportDebtRemindersApiResponse = /** status 200 OK */ Balances;
export type ImportDebtRemindersApiArg = {
  body: Reminders;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  rideId: string;
};
export type SendMessageApiResponse = /** status 201 Created */ Message;
export type SendMessageApiArg = {
  rideId: string;
  body: MessageRequest;
};
export type MarkMessagesReadApiResponse = unknown;
export type MarkMessagesReadApiArg = {
  rideId: string;
  body: MessagesRead;
};
export type GetConfigApiResponse = /** status 200 OK */ Config;
export type GetConfigApiArg = void;
export type GetLinkedDeliveryApiResponse = /** status 200 OK */ PublicDelivery;
export type GetLinkedDeliveryApiArg = {
  token: string;
};
export type SetDeliveryLocationApiResponse = /** status 200 OK */ PublicDelivery;
export type SetDeliveryLocationApiArg = {
  token: string;
  body: DeliveryLocation;
};
export type AcceptDeliveryFeeApiResponse = /** status 200 OK */ PublicDelivery;
export type AcceptDeliveryFeeApiArg = {
  token: string;
  body: FeeAcceptance;
};
export type DeclineDeliveryFeeApiResponse = /** status 200 OK */ PublicDelivery;
export type DeclineDeliveryFeeApiArg = {
  token: string;
};
export type CancelLinkedDeliveryApiResponse = /** status 200 OK */ PublicDelivery;
export type CancelLinkedDeliveryApiArg = {
  token: string;
};
export type SearchDeliveryPlacesApiResponse = /** status 200 OK */ PlacePage;
export type SearchDeliveryPlacesApiArg = {
  token: string;
  query: string;
  lat?: number;
  lng?: number;
};
export type ReverseGeocodeDeliveryLocationApiResponse = /** status 200 OK */ ReverseGeocodedPlace;
export type ReverseGeocodeDeliveryLocationApiArg = {
  token: string;
  lat: number;
  lng: number;
};
export type CreateDeliveryApiResponse = /** status 201 Created */ StoreDelivery;
export type CreateDeliveryApiArg = {
  "Idempotency-Key"?: string;
  body: DeliveryRequest;
};
export type ListActiveDeliveriesApiResponse = /** status 200 OK */ ActiveDeliveryPage;
export type ListActiveDeliveriesApiArg = void;
export type ListFinishedDeliveriesApiResponse = /** status 200 OK */ FinishedDeliveryPage;
export type ListFinishedDeliveriesApiArg = {
  cursor?: string | null;
  limit?: number;
  query?: string;
  storeId?: string | null;
};
export type ListCustomersApiResponse = /** status 200 OK */ CustomerPage;
export type ListCustomersApiArg = {
  phone?: string;
};
export type GetDeliveryApiResponse = /** status 200 OK */ StoreDelivery | CourierDelivery;
export type GetDeliveryApiArg = {
  deliveryId: string;
};
export type SetOrderLocationApiResponse = /** status 200 OK */ StoreDelivery;
export type SetOrderLocationApiArg = {
  deliveryId: string;
  body: DeliveryLocation;
};
export type RecordFeeAgreementApiResponse = /** status 200 OK */ StoreDelivery;
export type RecordFeeAgreementApiArg = {
  deliveryId: string;
  body: FeeAcceptance;
};
export type DismissFailedOrderApiResponse = /** status 200 OK */ StoreDelivery;
export type DismissFailedOrderApiArg = {
  deliveryId: string;
};
export type CancelDeliveryApiResponse = /** status 200 OK */ StoreDelivery;
export type CancelDeliveryApiArg = {
  deliveryId: string;
};
export type ReleaseDeliveryDriverApiResponse = /** status 200 OK */ StoreDelivery;
export type ReleaseDeliveryDriverApiArg = {
  deliveryId: string;
};
export type CloseFlaggedDeliveryApiResponse = /** status 200 OK */ StoreDelivery;
export type CloseFlaggedDeliveryApiArg = {
  deliveryId: string;
  body: DeliveryClosure;
};
export type ResendDeliveryApiResponse = /** status 200 OK */ StoreDelivery;
export type ResendDeliveryApiArg = {
  deliveryId: string;
  "Idempotency-Key"?: string;
};
export type AcceptDeliveryApiResponse = /** status 200 OK */ CourierDelivery;
export type AcceptDeliveryApiArg = {
  deliveryId: string;
};
export type DeclineDeliveryApiResponse = /** status 200 OK */ DeclinedDelivery;
export type DeclineDeliveryApiArg = {
  deliveryId: string;
};
export type PickUpDeliveryApiResponse = /** status 200 OK */ CourierDelivery;
export type PickUpDeliveryApiArg = {
  deliveryId: string;
};
export type CompleteDeliveryApiResponse = /** status 200 OK */ CourierDelivery;
export type CompleteDeliveryApiArg = {
  deliveryId: string;
  body: JobCompletion;
};
export type FailDeliveryApiResponse = /** status 200 OK */ CourierDelivery;
export type FailDeliveryApiArg = {
  deliveryId: string;
  body: DeliveryFailure;
};
export type ListNearbyDriversApiResponse = /** status 200 OK */ NearbyDriverPage;
export type ListNearbyDriversApiArg = {
  lat: number;
  lng: number;
};
export type ListBusyAreasApiResponse = /** status 200 OK */ BusyAreaPage;
export type ListBusyAreasApiArg = void;
export type SetPhotoConsentApiResponse = /** status 200 OK */ DriverProfileRead;
export type SetPhotoConsentApiArg = {
  body: PhotoConsent;
};
export type GetDriverPhotoApiResponse = /** status 200 OK */ Blob;
export type GetDriverPhotoApiArg = {
  photoId: string;
};
export type GetTodayEarningsApiResponse = /** status 200 OK */ DailyEarnings;
export type GetTodayEarningsApiArg = void;
export type GetEarningsApiResponse = /** status 200 OK */ Earnings;
export type GetEarningsApiArg = {
  from: string;
  to: string;
};
export type SearchPlacesApiResponse = /** status 200 OK */ PlacePage;
export type SearchPlacesApiArg = {
  query: string;
  lat?: number;
  lng?: number;
};
export type ReverseGeocodeApiResponse = /** status 200 OK */ ReverseGeocodedPlace;
export type ReverseGeocodeApiArg = {
  lat: number;
  lng: number;
};
export type ListGiftsApiResponse = /** status 200 OK */ GiftPage;
export type ListGiftsApiArg = void;
export type GetGiftPictureApiResponse = /** status 200 OK */ Blob;
export type GetGiftPictureApiArg = {
  giftId: string;
  version: string;
};
export type ReserveGiftApiResponse = /** status 201 Created */ Reservation;
export type ReserveGiftApiArg = {
  giftId: string;
  "Idempotency-Key"?: string;
  body: ReservationRequest;
};
export type ListReservationsApiResponse = /** status 200 OK */ ReservationPage;
export type ListReservationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListActiveReservationsApiResponse = /** status 200 OK */ ReservationPage;
export type ListActiveReservationsApiArg = void;
export type GetReservationApiResponse = /** status 200 OK */ Reservation;
export type GetReservationApiArg = {
  reservationId: string;
};
export type CancelReservationApiResponse = /** status 200 OK */ Reservation;
export type CancelReservationApiArg = {
  reservationId: string;
  "Idempotency-Key"?: string;
};
export type ScanReservationApiResponse = /** status 200 OK */ ScanResult;
export type ScanReservationApiArg = {
  "Idempotency-Key"?: string;
  body: Scan;
};
export type ListPointsEntriesApiResponse = /** status 200 OK */ PointsEntryPage;
export type ListPointsEntriesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  body: PushToken;
};
export type EstimateRideApiResponse = /** status 200 OK */ Estimate;
export type EstimateRideApiArg = {
  body: EstimateRequest;
};
export type CreateRideApiResponse = /** status 201 Created */ RiderRide;
export type CreateRideApiArg = {
  "Idempotency-Key"?: string;
  body: RideRequest;
};
export type ListRidesApiResponse = /** status 200 OK */ RidePage;
export type ListRidesApiArg = {
  cursor?: string | null;
  limit?: number;
  role?: "rider" | "driver";
};
export type GetActiveRideApiResponse = /** status 200 OK */ ActiveRide;
export type GetActiveRideApiArg = void;
export type GetRideApiResponse = /** status 200 OK */ RiderRide | DriverRide;
export type GetRideApiArg = {
  rideId: string;
};
export type AcceptRideOfferApiResponse = /** status 200 OK */ DriverRide;
export type AcceptRideOfferApiArg = {
  rideId: string;
};
export type DeclineRideOfferApiResponse = /** status 200 OK */ DriverRide;
export type DeclineRideOfferApiArg = {
  rideId: string;
};
export type ArriveAtPickupApiResponse = /** status 200 OK */ DriverRide;
export type ArriveAtPickupApiArg = {
  rideId: string;
};
export type SubmitRidePinApiResponse = /** status 200 OK */ DriverRide;
export type SubmitRidePinApiArg = {
  rideId: string;
  body: RidePin;
};
export type SetCallPermissionApiResponse = /** status 200 OK */ RiderRide;
export type SetCallPermissionApiArg = {
  rideId: string;
  body: CallPermission;
};
export type EstimateDestinationChangeApiResponse = /** status 200 OK */ Estimate;
export type EstimateDestinationChangeApiArg = {
  rideId: string;
  lat: number;
  lng: number;
};
export type ChangeRideDestinationApiResponse = /** status 200 OK */ RiderRide;
export type ChangeRideDestinationApiArg = {
  rideId: string;
  body: DestinationChange;
};
export type AcknowledgeDestinationApiResponse = /** status 200 OK */ DriverRide;
export type AcknowledgeDestinationApiArg = {
  rideId: string;
  body: DestinationAcknowledgement;
};
export type DropOffRiderApiResponse = /** status 200 OK */ DriverRide;
export type DropOffRiderApiArg = {
  rideId: string;
};
export type ResumeRideApiResponse = /** status 200 OK */ DriverRide;
export type ResumeRideApiArg = {
  rideId: string;
};
export type CompleteRideApiResponse = /** status 200 OK */ DriverRide;
export type CompleteRideApiArg = {
  rideId: string;
  body: RideCompletion;
};
export type CancelBookedRideApiResponse = /** status 200 OK */ RiderRide | DriverRide;
export type CancelBookedRideApiArg = {
  rideId: string;
  body: RideCancellation;
};
export type ReleaseRideDriverApiResponse = /** status 200 OK */ RiderRide;
export type ReleaseRideDriverApiArg = {
  rideId: string;
};
export type RateRideApiResponse = /** status 200 OK */ RiderRide;
export type RateRideApiArg = {
  rideId: string;
  body: RideRating;
};
export type ShareRideApiResponse = /** status 200 OK */ ShareLink;
export type ShareRideApiArg = {
  rideId: string;
};
export type GetSharedTripApiResponse = /** status 200 OK */ SharedTrip;
export type GetSharedTripApiArg = {
  token: string;
};
export type ListSavedPlacesApiResponse = /** status 200 OK */ SavedPlacePage;
export type ListSavedPlacesApiArg = void;
export type CreateSavedPlaceApiResponse = /** status 201 Created */ SavedPlace;
export type CreateSavedPlaceApiArg = {
  body: SavedPlaceInput;
};
export type UpdateSavedPlaceApiResponse = /** status 200 OK */ SavedPlace;
export type UpdateSavedPlaceApiArg = {
  savedPlaceId: string;
  body: SavedPlaceInput;
};
export type DeleteSavedPlaceApiResponse = unknown;
export type DeleteSavedPlaceApiArg = {
  savedPlaceId: string;
};
export type ListStoresApiResponse = /** status 200 OK */ StorePage;
export type ListStoresApiArg = void;
export type SetStorePhoneApiResponse = /** status 200 OK */ Store;
export type SetStorePhoneApiArg = {
  storeId: string;
  body: StorePhone;
};
export type GetCounterStoreApiResponse = /** status 200 OK */ Store;
export type GetCounterStoreApiArg = void;
export type CreateTicketApiResponse = /** status 201 Created */ Ticket;
export type CreateTicketApiArg = {
  "Idempotency-Key"?: string;
  body: TicketRequest;
};
export type ListTicketsApiResponse = /** status 200 OK */ TicketPage;
export type ListTicketsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListTicketJobsApiResponse = /** status 200 OK */ TicketJobPage;
export type ListTicketJobsApiArg = void;
export type GetTicketApiResponse = /** status 200 OK */ Ticket;
export type GetTicketApiArg = {
  ticketId: string;
};
export type CreateTicketReplyApiResponse = /** status 201 Created */ Ticket;
export type CreateTicketReplyApiArg = {
  ticketId: string;
  "Idempotency-Key"?: string;
  body: TicketReplyRequest;
};
export type MarkTicketReadApiResponse = /** status 200 OK */ Ticket;
export type MarkTicketReadApiArg = {
  ticketId: string;
  body: TicketRead;
};
export type CreateAlertApiResponse = /** status 201 Created */ Ticket;
export type CreateAlertApiArg = {
  "Idempotency-Key"?: string;
  body: AlertRequest;
};
export type UpdateAlertPositionApiResponse = /** status 200 OK */ Ticket;
export type UpdateAlertPositionApiArg = {
  ticketId: string;
  body: AlertPosition;
};
export type MarkAlertSafeApiResponse = /** status 200 OK */ Ticket;
export type MarkAlertSafeApiArg = {
  ticketId: string;
};
export type LeaveRideApiResponse = /** status 200 OK */ Ticket;
export type LeaveRideApiArg = {
  rideId: string;
};
export type GetDriverStateApiResponse = /** status 200 OK */ DriverStateRead;
export type GetDriverStateApiArg = void;
export type ChangeDriverStatusApiResponse = /** status 200 OK */ DriverProfileRead;
export type ChangeDriverStatusApiArg = {
  body: DriverStatusUpdate;
};
export type UploadDriverLocationsApiResponse = /** status 200 OK */ FixUploadResult;
export type UploadDriverLocationsApiArg = {
  body: FixUpload;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListTrustedContactsApiResponse = /** status 200 OK */ TrustedContactPage;
export type ListTrustedContactsApiArg = void;
export type CreateTrustedContactApiResponse = /** status 201 Created */ TrustedContact;
export type CreateTrustedContactApiArg = {
  body: TrustedContactInput;
};
export type DeleteTrustedContactApiResponse = unknown;
export type DeleteTrustedContactApiArg = {
  contactId: string;
};
export type CodeRequest = {
  phone: string;
  resendAfterSeconds: number;
};
export type ErrorDetail = {
  code: string;
  message: string;
  details: {
    [key: string]: any;
  };
};
export type Error = {
  error: ErrorDetail;
};
export type Phone = {
  phone: string;
};
export type User = {
  id: string;
  version: number;
  phone: string;
  name: string | null;
  locale: "en" | "ar";
  roles: ("rider" | "driver" | "store" | "reviewer" | "counter")[];
  inviteCode: string;
  invitedBy: string | null;
  pointsBalance: number;
  createdAt: string;
};
export type Session = {
  token: string;
  user: User;
};
export type Verification = {
  phone: string;
  code: string;
};
export type ProfileUpdate = {
  name?: string;
  locale?: "en" | "ar";
};
export type Registration = {
  name: string;
  inviteCode?: string | null;
};
export type CommandResult = {
  /** The request's response, or null unless it succeeded. */
  result: any | null;
};
export type AppError = {
  appVersion: string;
  platform: string;
  errorName: string;
  /** Each is `function:line:column`, innermost first. */
  frames: string[];
};
export type ApplicationFields = {
  fullName?: string;
  dateOfBirth?: string;
  town?: string;
  licenceNumber?: string;
  plate?: string;
  vehicleColour?: "orange" | "red" | "blue" | "green" | "yellow" | "white" | "black" | "purple";
};
export type ApplicationPhoto = {
  kind: "id_front" | "id_back" | "licence" | "vehicle" | "selfie";
  /** A path on the API that needs the Bearer token */
  url: string;
};
export type ApplicationFlag = {
  field:
    | "fullName"
    | "dateOfBirth"
    | "town"
    | "licenceNumber"
    | "plate"
    | "vehicleColour"
    | "id_front"
    | "id_back"
    | "licence"
    | "vehicle"
    | "selfie";
  note: string;
  isChanged: boolean;
};
export type Application = {
  id: string;
  version: number;
  userId: string;
  state: "draft" | "submitted" | "needs_changes" | "approved" | "rejected";
  updateKind: ("licence" | "vehicle" | "reactivation" | null) | null;
  requiredItems: (
    | "fullName"
    | "dateOfBirth"
    | "town"
    | "licenceNumber"
    | "plate"
    | "vehicleColour"
    | "id_front"
    | "id_back"
    | "licence"
    | "vehicle"
    | "selfie"
  )[];
  fields: ApplicationFields;
  photos: ApplicationPhoto[];
  flags: ApplicationFlag[];
  rejectionNote: string | null;
  submittedAt: string | null;
  reviewedAt: string | null;
  createdAt: string;
};
export type CurrentApplication = {
  application: (object | null) | Application;
};
export type DriverUpdate = {
  kind: "licence" | "vehicle" | "reactivation";
};
export type PhotoUpload = {
  file: Blob;
};
export type Submission = {
  /** Flagged fields whose unchanged value is correct */
  confirmedFields?: (
    "fullName" | "dateOfBirth" | "town" | "licenceNumber" | "plate" | "vehicleColour"
  )[];
};
export type DriverCard = {
  id: string;
  name: string | null;
  plate: string;
  vehicleColour: "orange" | "red" | "blue" | "green" | "yellow" | "white" | "black" | "purple";
  rating: number | null;
  rideCount: number;
  photoUrl: string | null;
};
export type Store = {
  lat: number;
  lng: number;
  id: string;
  name: string;
  phone: string | null;
  isGiftPickup: boolean;
};
export type UnsettledOrder = {
  id: string;
  number: number;
  storeId: string;
  customerName: string;
  collectAmountLbp: number | null;
  collectAmountUsdCents: number | null;
  endedAt: string;
  handedOverAt: string | null;
};
export type CashBalance = {
  viewerRole: "store" | "driver";
  driverId: string;
  driver: DriverCard;
  driverPhone: string | null;
  storeId: string;
  store: Store;
  ownerDeletedAt: string | null;
  orders: UnsettledOrder[];
  amountLbp: number;
  amountUsdCents: number;
};
export type Balance = {
  viewerRole: "store" | "driver";
  driverId: string;
  driver: DriverCard;
  driverPhone: string | null;
  storeId: string;
  store: Store;
  ownerDeletedAt: string | null;
  orders: UnsettledOrder[];
};
export type Balances = {
  items: CashBalance[];
  packages: Balance[];
};
export type Money = {
  amountLbp: number;
  amountUsdCents: number;
};
export type CashDay = {
  date: string;
  deliveryCount: number;
  collected: Money;
  received: Money;
};
export type CashDayPage = {
  nextCursor: string | null;
  items: CashDay[];
};
export type DeliveryIds = {
  deliveryIds: string[];
};
export type CashReminder = {
  storeId: string;
  amountLbp: number;
};
export type Reminders = {
  cash: CashReminder[];
  packageIds: string[];
};
export type Message = {
  clientId: string;
  body: string;
  id: string;
  rideId: string;
  senderId: string;
  sequenceNumber: number;
  sentAt: string;
  isRead: boolean;
};
export type MessagePage = {
  nextCursor: string | null;
  items: Message[];
};
export type MessageRequest = {
  clientId: string;
  body: string;
};
export type MessagesRead = {
  messageIds: string[];
};
export type LocalizedText = {
  en: string;
  ar: string;
};
export type Config = {
  searchRadiusMeters: number;
  locationIntervalSeconds: number;
  stalePositionSeconds: number;
  offerTimeoutSeconds: number;
  arrivalRadiusMeters: number;
  longTripMeters: number;
  pinMaxAttempts: number;
  pinLockSeconds: number;
  deliveryLinkLifetimeHours: number;
  deliveryWarningMinutes: number;
  deliverySearchMinutes: number;
  pointsPerRide: number;
  lbpPerPoint: number;
  referralPoints: number;
  reservationLifetimeDays: number;
  maxPhotoBytes: number;
  licenceWarningDays: number;
  documentRetentionDays: number;
  traceRetentionDays: number;
  customerRetentionDays: number;
  minimumAppVersion: string | null;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
  supportPhone: string | null;
  lbpPerUsd: number | null;
  /** Null unless new bookings are paused. */
  pauseMessage: LocalizedText | (object | null);
};
export type Coordinate = {
  lat: number;
  lng: number;
};
export type Approach = {
  route: Coordinate[];
  distanceKm: number;
  durationSeconds: number;
};
export type DriverPosition = {
  lat: number;
  lng: number;
  heading: number | null;
  recordedAt: string;
  etaSeconds: number;
};
export type Unassignment = {
  reason: "courier_cancelled" | "courier_silent";
  unassignedAt: string;
};
export type PublicDelivery = {
  route: Coordinate[];
  durationSeconds: number | null;
  approach: (object | null) | Approach;
  driverPosition: (object | null) | DriverPosition;
  reroute: (object | null) | Approach;
  version: number;
  number: number;
  state:
    | "awaiting_location"
    | "awaiting_acceptance"
    | "declined"
    | "searching"
    | "assigned"
    | "picked_up"
    | "delivered"
    | "cancelled";
  store: Store;
  dropLat: number | null;
  dropLng: number | null;
  destinationName: (object | null) | LocalizedText;
  destinationArea: (object | null) | LocalizedText;
  buildingNote: string;
  distanceKm: number | null;
  lbpPerUsd: number | null;
  feeLbp: number | null;
  collectAmountLbp: number | null;
  collectAmountUsdCents: number | null;
  driver: (object | null) | DriverCard;
  cancelReason:
    | (
        | "store_cancelled"
        | "link_expired"
        | "no_driver"
        | "not_delivered"
        | "closed"
        | "declined"
        | null
      )
    | null;
  unassignments: Unassignment[];
  replacementReason: ("courier_cancelled" | "courier_silent" | null) | null;
  createdAt: string;
  acceptedAt: string | null;
  assignedAt: string | null;
  pickedUpAt: string | null;
  endedAt: string | null;
  linkExpiresAt: string;
};
export type DeliveryLocation = {
  lat: number;
  lng: number;
  buildingNote?: string;
  destinationName?: (object | null) | LocalizedText;
};
export type FeeAcceptance = {
  feeLbp: number;
  buildingNote?: string;
};
export type Place = {
  lat: number;
  lng: number;
  name: string;
  area: string;
  kind:
    | "town"
    | "neighbourhood"
    | "street"
    | "airport"
    | "health"
    | "education"
    | "shop"
    | "food"
    | "hotel"
    | "worship"
    | "landmark";
  distanceMeters: number | null;
  names: LocalizedText;
  areas: LocalizedText;
};
export type PlacePage = {
  nextCursor: string | null;
  items: Place[];
  /** Why pasted text gave no `items`. */
  problem?: "link_without_location" | "outside_service_area";
};
export type ReverseGeocodedPlace = {
  lat: number;
  lng: number;
  name: string;
  area: string;
  kind:
    | "town"
    | "neighbourhood"
    | "street"
    | "airport"
    | "health"
    | "education"
    | "shop"
    | "food"
    | "hotel"
    | "worship"
    | "landmark";
  distanceMeters: number | null;
  names: LocalizedText;
  areas: LocalizedText;
  isCovered: boolean;
};
export type StoreDelivery = {
  route: Coordinate[];
  durationSeconds: number | null;
  approach: (object | null) | Approach;
  driverPosition: (object | null) | DriverPosition;
  reroute: (object | null) | Approach;
  version: number;
  number: number;
  state:
    | "awaiting_location"
    | "awaiting_acceptance"
    | "declined"
    | "searching"
    | "assigned"
    | "picked_up"
    | "delivered"
    | "cancelled";
  store: Store;
  dropLat: number | null;
  dropLng: number | null;
  destinationName: (object | null) | LocalizedText;
  destinationArea: (object | null) | LocalizedText;
  buildingNote: string;
  distanceKm: number | null;
  lbpPerUsd: number | null;
  feeLbp: number | null;
  collectAmountLbp: number | null;
  collectAmountUsdCents: number | null;
  driver: (object | null) | DriverCard;
  cancelReason:
    | (
        | "store_cancelled"
        | "link_expired"
        | "no_driver"
        | "not_delivered"
        | "closed"
        | "declined"
        | null
      )
    | null;
  unassignments: Unassignment[];
  replacementReason: ("courier_cancelled" | "courier_silent" | null) | null;
  createdAt: string;
  acceptedAt: string | null;
  assignedAt: string | null;
  pickedUpAt: string | null;
  endedAt: string | null;
  id: string;
  storeId: string;
  driverId: string | null;
  customerName: string;
  note: string;
  failureReason:
    ("customer_unreachable" | "customer_refused" | "wrong_address" | "other" | null) | null;
  failureNote: string | null;
  debt: ("cash" | "package" | null) | null;
  handedOverAt: string | null;
  settledAt: string | null;
  customerPhone: string;
  needsAttention: boolean;
  driverSilentSince: string | null;
  isFlagged: boolean;
  canSendAgain: boolean;
  isFailurePending: boolean;
  isFeeAgreedByPhone: boolean;
  viewerRole: "store";
  linkToken: string;
  linkUrl: string;
  linkExpiresAt: string;
  searchExpiresAt: string | null;
  driverPhone: string | null;
};
export type DeliveryRequest = {
  storeId: string;
  customerName: string;
  customerPhone: string;
  note?: string;
  collectAmountLbp?: number | null;
  collectAmountUsdCents?: number | null;
  location?: DeliveryLocation | (object | null);
};
export type ActiveDeliveryPage = {
  nextCursor: string | null;
  items: StoreDelivery[];
  failedItems: StoreDelivery[];
};
export type DeliverySummary = {
  version: number;
  number: number;
  state:
    | "awaiting_location"
    | "awaiting_acceptance"
    | "declined"
    | "searching"
    | "assigned"
    | "picked_up"
    | "delivered"
    | "cancelled";
  store: Store;
  dropLat: number | null;
  dropLng: number | null;
  destinationName: (object | null) | LocalizedText;
  destinationArea: (object | null) | LocalizedText;
  buildingNote: string;
  distanceKm: number | null;
  lbpPerUsd: number | null;
  feeLbp: number | null;
  collectAmountLbp: number | null;
  collectAmountUsdCents: number | null;
  driver: (object | null) | DriverCard;
  cancelReason:
    | (
        | "store_cancelled"
        | "link_expired"
        | "no_driver"
        | "not_delivered"
        | "closed"
        | "declined"
        | null
      )
    | null;
  unassignments: Unassignment[];
  replacementReason: ("courier_cancelled" | "courier_silent" | null) | null;
  createdAt: string;
  acceptedAt: string | null;
  assignedAt: string | null;
  pickedUpAt: string | null;
  endedAt: string | null;
  id: string;
  storeId: string;
  driverId: string | null;
  customerName: string;
  note: string;
  failureReason:
    ("customer_unreachable" | "customer_refused" | "wrong_address" | "other" | null) | null;
  failureNote: string | null;
  debt: ("cash" | "package" | null) | null;
  handedOverAt: string | null;
  settledAt: string | null;
  customerPhone: string;
  needsAttention: boolean;
  driverSilentSince: string | null;
  isFlagged: boolean;
  canSendAgain: boolean;
  isFailurePending: boolean;
  isFeeAgreedByPhone: boolean;
};
export type FinishedDeliveryPage = {
  nextCursor: string | null;
  items: DeliverySummary[];
};
export type CustomerLocation = {
  lat: number;
  lng: number;
  buildingNote: string;
  destinationName: LocalizedText;
};
export type Customer = {
  name: string;
  phone: string;
  location: (object | null) | CustomerLocation;
};
export type CustomerPage = {
  nextCursor: string | null;
  items: Customer[];
};
export type CourierDelivery = {
  route: Coordinate[];
  durationSeconds: number | null;
  approach: (object | null) | Approach;
  driverPosition: (object | null) | DriverPosition;
  reroute: (object | null) | Approach;
  version: number;
  number: number;
  state:
    | "awaiting_location"
    | "awaiting_acceptance"
    | "declined"
    | "searching"
    | "assigned"
    | "picked_up"
    | "delivered"
    | "cancelled";
  store: Store;
  dropLat: number | null;
  dropLng: number | null;
  destinationName: (object | null) | LocalizedText;
  destinationArea: (object | null) | LocalizedText;
  buildingNote: string;
  distanceKm: number | null;
  lbpPerUsd: number | null;
  feeLbp: number | null;
  collectAmountLbp: number | null;
  collectAmountUsdCents: number | null;
  driver: (object | null) | DriverCard;
  cancelReason:
    | (
        | "store_cancelled"
        | "link_expired"
        | "no_driver"
        | "not_delivered"
        | "closed"
        | "declined"
        | null
      )
    | null;
  unassignments: Unassignment[];
  replacementReason: ("courier_cancelled" | "courier_silent" | null) | null;
  createdAt: string;
  acceptedAt: string | null;
  assignedAt: string | null;
  pickedUpAt: string | null;
  endedAt: string | null;
  id: string;
  storeId: string;
  driverId: string | null;
  customerName: string;
  note: string;
  failureReason:
    ("customer_unreachable" | "customer_refused" | "wrong_address" | "other" | null) | null;
  failureNote: string | null;
  debt: ("cash" | "package" | null) | null;
  handedOverAt: string | null;
  settledAt: string | null;
  viewerRole: "driver";
  customerPhone: string | null;
};
export type DeliveryClosure = {
  isDelivered: boolean;
};
export type DeclinedDelivery = {
  id: string;
  version: number;
  number: number;
  state:
    | "awaiting_location"
    | "awaiting_acceptance"
    | "declined"
    | "searching"
    | "assigned"
    | "picked_up"
    | "delivered"
    | "cancelled";
  driverId: string | null;
  viewerRole: "driver";
};
export type JobCompletion = {
  completedAt?: string | null;
};
export type DeliveryFailure = {
  reason: "customer_unreachable" | "customer_refused" | "wrong_address" | "other";
  note?: string;
};
export type NearbyDriver = {
  lat: number;
  lng: number;
  id: string;
  name: string;
  plate: string;
  vehicleColour: "orange" | "red" | "blue" | "green" | "yellow" | "white" | "black" | "purple";
  rating: number | null;
  rideCount: number;
  photoUrl: string | null;
  heading: number | null;
  etaSeconds: number;
};
export type NearbyDriverPage = {
  nextCursor: string | null;
  items: NearbyDriver[];
};
export type BusyArea = {
  lat: number;
  lng: number;
  radiusMeters: number;
};
export type BusyAreaPage = {
  nextCursor: string | null;
  items: BusyArea[];
};
export type DriverProfile = {
  id: string;
  name: string | null;
  plate: string;
  vehicleColour: "orange" | "red" | "blue" | "green" | "yellow" | "white" | "black" | "purple";
  rating: number | null;
  rideCount: number;
  photoUrl: string | null;
  licenceExpiresOn: string | null;
  needsReactivation: boolean;
  version: number;
  hasPhotoConsent: boolean | null;
  status: "offline" | "online" | "busy";
  drivingSessionId: string | null;
};
export type DriverProfileRead = {
  id: string;
  name: string | null;
  plate: string;
  vehicleColour: "orange" | "red" | "blue" | "green" | "yellow" | "white" | "black" | "purple";
  rating: number | null;
  rideCount: number;
  photoUrl: string | null;
  userId: string;
  licenceExpiresOn: string | null;
  needsReactivation: boolean;
  version: number;
  hasPhotoConsent: boolean | null;
  status: "offline" | "online" | "busy";
  drivingSessionId: string | null;
};
export type PhotoConsent = {
  hasPhotoConsent: boolean;
};
export type DailyEarnings = {
  date: string;
  cashLbp: number;
  lbpPerUsd: number | null;
  rideCount: number;
  deliveryCount: number;
};
export type PaidJob = {
  id: string;
  type: "ride" | "delivery";
  date: string;
  endedAt: string;
  amountLbp: number;
  lbpPerUsd: number | null;
  distanceKm: number;
  destinationArea: (object | null) | LocalizedText;
  storeName: string | null;
  orderNumber: number | null;
};
export type Earnings = {
  days: DailyEarnings[];
  jobs: PaidJob[];
  lbpPerUsd: number | null;
};
export type Gift = {
  id: string;
  name: LocalizedText;
  icon: "gift" | "cup" | "bag" | "umbrella" | "headphones" | "shirt" | "battery" | "ticket";
  /** Relative to the API's base URL. */
  pictureUrl: string | null;
  costPoints: number;
  stock: number;
  storeIds: string[];
  pickupStores: Store[];
};
export type GiftPage = {
  nextCursor: string | null;
  items: Gift[];
};
export type GiftSummary = {
  id: string;
  name: LocalizedText;
  icon: "gift" | "cup" | "bag" | "umbrella" | "headphones" | "shirt" | "battery" | "ticket";
  /** Relative to the API's base URL. */
  pictureUrl: string | null;
};
export type Reservation = {
  id: string;
  version: number;
  state: "reserved" | "collected" | "cancelled" | "expired";
  userId: string;
  giftId: string;
  gift: GiftSummary;
  storeId: string;
  store: Store;
  costPoints: number;
  qrToken: string;
  createdAt: string;
  expiresAt: string;
  collectedAt: string | null;
};
export type ReservationRequest = {
  storeId: string;
  /** The cost shown. A different cost is rejected. */
  costPoints?: number;
};
export type ReservationPage = {
  nextCursor: string | null;
  items: Reservation[];
};
export type Member = {
  id: string;
  name: string | null;
};
export type ScanResult = {
  reservation: Reservation;
  member: Member;
};
export type Scan = {
  qrToken: string;
};
export type PointsEntry = {
  id: string;
  userId: string;
  delta: number;
  reason: "ride" | "referral" | "gift_reserve" | "gift_refund" | "adjustment";
  refId: string;
  subject: (object | null) | LocalizedText;
  createdAt: string;
};
export type PointsEntryPage = {
  nextCursor: string | null;
  items: PointsEntry[];
  pointsOnHold: number;
};
export type PushToken = {
  token: string;
};
export type Estimate = {
  distanceKm: number;
  durationSeconds: number;
  estFareLbp: number;
  maxFareLbp: number;
  lbpPerUsd: number | null;
  isApproximate: boolean;
  route: Coordinate[];
};
export type EstimateRequest = {
  pickup: Coordinate;
  destination: Coordinate;
};
export type FareBreakdown = {
  baseLbp: number;
  perKmLbp: number;
  distanceLbp: number;
  roundingLbp: number;
  totalLbp: number;
  isMinimumApplied: boolean;
  isCapApplied: boolean;
};
export type RiderRide = {
  distanceKm: number;
  durationSeconds: number;
  estFareLbp: number;
  maxFareLbp: number;
  lbpPerUsd: number | null;
  isApproximate: boolean;
  route: Coordinate[];
  id: string;
  version: number;
  state:
    "requested" | "accepted" | "arriving" | "in_progress" | "completed" | "cancelled" | "expired";
  pickupLat: number;
  pickupLng: number;
  dropLat: number;
  dropLng: number;
  pickupName: LocalizedText;
  destinationName: LocalizedText;
  pickupArea: (object | null) | LocalizedText;
  destinationArea: (object | null) | LocalizedText;
  finalFareLbp: number | null;
  pointsEarned: number | null;
  pointsOnHold: number;
  cancelledBy: ("rider" | "driver" | "reviewer" | null) | null;
  createdAt: string;
  riderLeftAt: string | null;
  endedAt: string | null;
  riderId: string;
  driverId: string;
  riderName: string | null;
  driver: DriverCard;
  driverPosition: (object | null) | DriverPosition;
  reroute: (object | null) | Approach;
  passengerName: string | null;
  passengerPhone: string | null;
  pickupNote: string | null;
  destinationChangeCount: number;
  acknowledgedChangeCount: number;
  fareBreakdown: FareBreakdown;
  distanceSource: ("gps" | "estimate" | null) | null;
  pinLockedUntil: string | null;
  remainingPinAttempts: number;
  cancelReason:
    | (
        | "declined"
        | "cancelled"
        | "suspended"
        | "closed"
        | "driver_silent"
        | "plans_changed"
        | "long_wait"
        | "wrong_pickup"
        | "driver_asked"
        | "no_show"
        | "pickup_unreachable"
        | "vehicle_problem"
        | "rider_asked"
        | "other"
        | null
      )
    | null;
  cancelNote: string | null;
  offerExpiresAt: string;
  acceptedAt: string | null;
  arrivedAt: string | null;
  noShowAllowedAt: string | null;
  startedAt: string | null;
  droppedOffAt: string | null;
  driverSilentSince: string | null;
  viewerRole: "rider";
  searchId: string | null;
  nextRideId: string | null;
  isCallAllowed: boolean;
  acknowledgedFareLbp: number;
  pin: string;
  driverPhone: string | null;
  approach: (object | null) | Approach;
  rating: number | null;
  safetyCheckReason: ("long_stop" | "off_route" | null) | null;
  safetyCheckAt: string | null;
  shareToken: string | null;
  shareExpiresAt: string | null;
};
export type ShownFare = {
  estFareLbp: number;
  maxFareLbp: number;
};
export type Passenger = {
  name: string;
  phone: string;
};
export type RideRequest = {
  pickup: Coordinate;
  destination: Coordinate;
  driverId: string | null;
  shownFare?: ShownFare;
  pickupName?: (object | null) | LocalizedText;
  destinationName?: (object | null) | LocalizedText;
  pickupNote?: string | null;
  passenger?: (object | null) | Passenger;
};
export type RideSummary = {
  id: string;
  version: number;
  state:
    "requested" | "accepted" | "arriving" | "in_progress" | "completed" | "cancelled" | "expired";
  pickupLat: number;
  pickupLng: number;
  dropLat: number;
  dropLng: number;
  pickupName: LocalizedText;
  destinationName: LocalizedText;
  pickupArea: (object | null) | LocalizedText;
  destinationArea: (object | null) | LocalizedText;
  distanceKm: number;
  estFareLbp: number;
  finalFareLbp: number | null;
  lbpPerUsd: number | null;
  pointsEarned: number | null;
  pointsOnHold: number;
  cancelledBy: ("rider" | "driver" | "reviewer" | null) | null;
  createdAt: string;
  riderLeftAt: string | null;
  endedAt: string | null;
};
export type RidePage = {
  nextCursor: string | null;
  items: RideSummary[];
};
export type ActiveRide = {
  ride: (object | null) | RiderRide;
};
export type DriverRide = {
  distanceKm: number;
  durationSeconds: number;
  estFareLbp: number;
  maxFareLbp: number;
  lbpPerUsd: number | null;
  isApproximate: boolean;
  route: Coordinate[];
  id: string;
  version: number;
  state:
    "requested" | "accepted" | "arriving" | "in_progress" | "completed" | "cancelled" | "expired";
  pickupLat: number;
  pickupLng: number;
  dropLat: number;
  dropLng: number;
  pickupName: LocalizedText;
  destinationName: LocalizedText;
  pickupArea: (object | null) | LocalizedText;
  destinationArea: (object | null) | LocalizedText;
  finalFareLbp: number | null;
  pointsEarned: number | null;
  pointsOnHold: number;
  cancelledBy: ("rider" | "driver" | "reviewer" | null) | null;
  createdAt: string;
  riderLeftAt: string | null;
  endedAt: string | null;
  riderId: string;
  driverId: string;
  riderName: string | null;
  driver: DriverCard;
  driverPosition: (object | null) | DriverPosition;
  reroute: (object | null) | Approach;
  passengerName: string | null;
  passengerPhone: string | null;
  pickupNote: string | null;
  destinationChangeCount: number;
  acknowledgedChangeCount: number;
  fareBreakdown: FareBreakdown;
  distanceSource: ("gps" | "estimate" | null) | null;
  pinLockedUntil: string | null;
  remainingPinAttempts: number;
  cancelReason:
    | (
        | "declined"
        | "cancelled"
        | "suspended"
        | "closed"
        | "driver_silent"
        | "plans_changed"
        | "long_wait"
        | "wrong_pickup"
        | "driver_asked"
        | "no_show"
        | "pickup_unreachable"
        | "vehicle_problem"
        | "rider_asked"
        | "other"
        | null
      )
    | null;
  cancelNote: string | null;
  offerExpiresAt: string;
  acceptedAt: string | null;
  arrivedAt: string | null;
  noShowAllowedAt: string | null;
  startedAt: string | null;
  droppedOffAt: string | null;
  driverSilentSince: string | null;
  viewerRole: "driver";
  chatExpiresAt: string | null;
  approach: (object | null) | Approach;
  riderPhone: string | null;
};
export type RidePin = {
  pin: string;
};
export type CallPermission = {
  isCallAllowed: boolean;
};
export type DestinationChange = {
  destination: Coordinate;
  destinationName?: (object | null) | LocalizedText;
};
export type DestinationAcknowledgement = {
  destinationChangeCount: number;
};
export type RideCompletion = {
  completedAt?: string | null;
  destinationChangeCount?: number;
  droppedOffAt?: string | null;
};
export type RideCancellation = {
  reason?:
    | (
        | "declined"
        | "cancelled"
        | "suspended"
        | "closed"
        | "driver_silent"
        | "plans_changed"
        | "long_wait"
        | "wrong_pickup"
        | "driver_asked"
        | "no_show"
        | "pickup_unreachable"
        | "vehicle_problem"
        | "rider_asked"
        | "other"
        | null
      )
    | null;
  note?: string | null;
};
export type RideRating = {
  rating: number;
  reasons?: ("unsafe_driving" | "behaviour" | "overcharged" | "wrong_route" | "late" | "vehicle")[];
};
export type ShareLink = {
  url: string;
};
export type SharedTrip = {
  version: number;
  state:
    "requested" | "accepted" | "arriving" | "in_progress" | "completed" | "cancelled" | "expired";
  riderName: string | null;
  driver: DriverCard;
  driverPosition: (object | null) | DriverPosition;
  reroute: (object | null) | Approach;
  pickup: Coordinate;
  destination: Coordinate;
  pickupName: LocalizedText;
  destinationName: LocalizedText;
  route: Coordinate[];
  approach: (object | null) | Approach;
  startedAt: string | null;
  riderLeftAt: string | null;
  endedAt: string | null;
};
export type SavedPlace = {
  lat: number;
  lng: number;
  id: string;
  kind: "home" | "work" | "other";
  label: string | null;
  note: string | null;
  names: LocalizedText;
  areas: LocalizedText;
};
export type SavedPlacePage = {
  nextCursor: string | null;
  items: SavedPlace[];
};
export type SavedPlaceInput = {
  lat: number;
  lng: number;
  kind: "home" | "work" | "other";
  label?: string | null;
  note?: string | null;
  names?: LocalizedText;
  areas?: LocalizedText;
};
export type StorePage = {
  nextCursor: string | null;
  items: Store[];
};
export type StorePhone = {
  phone: string;
};
export type TicketRide = {
  id: string;
  destinationName: LocalizedText;
  createdAt: string;
};
export type TicketJob = {
  type: "ride" | "delivery";
  id: string;
  state: string;
  destinationName: (object | null) | LocalizedText;
  orderNumber: number | null;
  driverName: string | null;
  fareLbp: number | null;
  lbpPerUsd: number | null;
  createdAt: string;
  endedAt: string | null;
};
export type TicketReply = {
  id: string;
  body: string;
  isFromUser: boolean;
  createdAt: string;
};
export type AlertStatus = {
  seenAt: string | null;
  reviewerName: string | null;
  markedSafeAt: string | null;
  expiresAt: string;
};
export type Ticket = {
  id: string;
  version: number;
  kind: "help" | "alert" | "left_ride" | "suspension";
  state: "open" | "closed";
  body: string;
  isUrgent: boolean;
  userId: string;
  rideId: string | null;
  ride: (object | null) | TicketRide;
  deliveryId: string | null;
  job: (object | null) | TicketJob;
  replies: TicketReply[];
  createdAt: string;
  repliedAt: string | null;
  unreadReplyCount: number;
  reopenableUntil: string | null;
  alert: (object | null) | AlertStatus;
};
export type TicketRequest = {
  rideId?: string | null;
  deliveryId?: string | null;
  body: string;
  isUrgent?: boolean;
};
export type TicketPage = {
  nextCursor: string | null;
  items: Ticket[];
};
export type TicketJobPage = {
  nextCursor: string | null;
  items: TicketJob[];
};
export type TicketReplyRequest = {
  body: string;
};
export type TicketRead = {
  replyCount: number;
};
export type AlertPosition = {
  lat: number;
  lng: number;
  accuracyMeters?: number | null;
  recordedAt?: string | null;
};
export type AlertRequest = {
  rideId?: string | null;
  deliveryId?: string | null;
  position?: (object | null) | AlertPosition;
};
export type JobRequest = {
  id: string;
  type: "ride" | "delivery";
  rideId: string | null;
  deliveryId: string | null;
  expiresAt: string;
  lbpPerUsd: number | null;
  fareLbp: number;
  collectAmountLbp: number | null;
  collectAmountUsdCents: number | null;
  pickup: Coordinate;
  destination: Coordinate;
  pickupName: LocalizedText;
  destinationName: LocalizedText;
  pickupArea: LocalizedText;
  destinationArea: LocalizedText;
  distanceKm: number;
  durationSeconds: number;
  route: Coordinate[];
  approach: Approach;
};
export type DriverState = {
  offer: (object | null) | JobRequest;
  /** The caller's session. */
  sessionId: string;
  profile: DriverProfile;
  ride: (object | null) | DriverRide;
  delivery: (object | null) | CourierDelivery;
};
export type DriverStateRead = {
  offer: (object | null) | JobRequest;
  /** The caller's session. */
  sessionId: string;
  profile: DriverProfileRead;
  ride: (object | null) | DriverRide;
  delivery: (object | null) | CourierDelivery;
};
export type DriverStatusUpdate = {
  status: "online" | "offline";
};
export type FixUploadResult = {
  offer: (object | null) | JobRequest;
  hasRiderLeft: boolean;
  hasNewDestination: boolean;
};
export type Fix = {
  lat: number;
  lng: number;
  accuracyMeters: number;
  recordedAt: string;
};
export type FixUpload = {
  locations: Fix[];
};
export type TrustedContact = {
  name: string;
  phone: string;
  id: string;
};
export type TrustedContactPage = {
  nextCursor: string | null;
  items: TrustedContact[];
};
export type TrustedContactInput = {
  name: string;
  phone: string;
};
