// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export type RequestCodeApiResponse = /** status 200 OK */ CodeRequest;
export type RequestCodeApiArg = {
  body: Phone;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Session;
export type VerifyCodeApiArg = {
  body: Verification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ User;
export type UpdateProfileApiArg = {
  body: ProfileUpdate;
};
export type RegisterUserApiResponse = /** status 200 OK */ User;
export type RegisterUserApiArg = {
  body: Registration;
};
export type GetCurrentApplicationApiResponse = /** status 200 OK */ CurrentApplication;
export type GetCurrentApplicationApiArg = void;
export type CreateApplicationApiResponse = /** status 201 Created */ Application;
export type CreateApplicationApiArg = {
  "Idempotency-Key"?: string;
  body: ApplicationFields;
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
};
export type GetConfigApiResponse = /** status 200 OK */ Config;
export type GetConfigApiArg = void;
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
export type GetCounterStoreApiResponse = /** status 200 OK */ Store;
export type GetCounterStoreApiArg = void;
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
export type PhotoUpload = {
  file: Blob;
};
export type Config = {
  searchRadiusMeters: number;
  locationIntervalSeconds: number;
  stalePositionSeconds: number;
  offerTimeoutSeconds: number;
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
  traceRetentionDays: number;
};
export type LocalizedText = {
  en: string;
  ar: string;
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
export type Store = {
  lat: number;
  lng: number;
  id: string;
  name: string;
  isGiftPickup: boolean;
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
  /** The cost shown. A different cost is refused. */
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
  reason: "ride" | "referral" | "gift_reserve" | "gift_refund";
  refId: string;
  subject: (object | null) | LocalizedText;
  createdAt: string;
};
export type PointsEntryPage = {
  nextCursor: string | null;
  items: PointsEntry[];
};
export type PushToken = {
  token: string;
};
export type SavedPlace = {
  lat: number;
  lng: number;
  id: string;
  kind: "home" | "work" | "other";
  label: string | null;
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
  names?: LocalizedText;
  areas?: LocalizedText;
};
export type StorePage = {
  nextCursor: string | null;
  items: Store[];
};
