// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const ApplicationState = {
  DRAFT: "draft",
  SUBMITTED: "submitted",
  NEEDS_CHANGES: "needs_changes",
  APPROVED: "approved",
  REJECTED: "rejected",
};

export const DebtKind = { CASH: "cash", PACKAGE: "package" };

export const DeliveryCancelReason = {
  STORE_CANCELLED: "store_cancelled",
  LINK_EXPIRED: "link_expired",
  NO_DRIVER: "no_driver",
  NOT_DELIVERED: "not_delivered",
  CLOSED: "closed",
  DECLINED: "declined",
};

export const DeliveryFailureReason = {
  CUSTOMER_UNREACHABLE: "customer_unreachable",
  CUSTOMER_REFUSED: "customer_refused",
  WRONG_ADDRESS: "wrong_address",
  OTHER: "other",
};

export const DeliveryState = {
  AWAITING_LOCATION: "awaiting_location",
  AWAITING_ACCEPTANCE: "awaiting_acceptance",
  DECLINED: "declined",
  SEARCHING: "searching",
  ASSIGNED: "assigned",
  PICKED_UP: "picked_up",
  DELIVERED: "delivered",
  CANCELLED: "cancelled",
};

export const DistanceSource = { GPS: "gps", ESTIMATE: "estimate" };

export const DriverStatus = { OFFLINE: "offline", ONLINE: "online", BUSY: "busy" };

export const JobType = { RIDE: "ride", DELIVERY: "delivery" };

export const OfferState = {
  PENDING: "pending",
  ACCEPTED: "accepted",
  DECLINED: "declined",
  EXPIRED: "expired",
  WITHDRAWN: "withdrawn",
  FINISHED: "finished",
};

export const PhotoKind = {
  ID_FRONT: "id_front",
  ID_BACK: "id_back",
  LICENCE: "licence",
  VEHICLE: "vehicle",
  SELFIE: "selfie",
};

export const PointsReason = {
  RIDE: "ride",
  REFERRAL: "referral",
  GIFT_RESERVE: "gift_reserve",
  GIFT_REFUND: "gift_refund",
  ADJUSTMENT: "adjustment",
};

export const RatingReason = {
  UNSAFE_DRIVING: "unsafe_driving",
  BEHAVIOUR: "behaviour",
  OVERCHARGED: "overcharged",
  WRONG_ROUTE: "wrong_route",
  LATE: "late",
  VEHICLE: "vehicle",
};

export const ReservationState = {
  RESERVED: "reserved",
  COLLECTED: "collected",
  CANCELLED: "cancelled",
  EXPIRED: "expired",
};

export const RideCancelReason = {
  DECLINED: "declined",
  CANCELLED: "cancelled",
  SUSPENDED: "suspended",
  CLOSED: "closed",
  DRIVER_SILENT: "driver_silent",
  PLANS_CHANGED: "plans_changed",
  LONG_WAIT: "long_wait",
  WRONG_PICKUP: "wrong_pickup",
  DRIVER_ASKED: "driver_asked",
  NO_SHOW: "no_show",
  PICKUP_UNREACHABLE: "pickup_unreachable",
  VEHICLE_PROBLEM: "vehicle_problem",
  RIDER_ASKED: "rider_asked",
  OTHER: "other",
};

export const RideState = {
  REQUESTED: "requested",
  ACCEPTED: "accepted",
  ARRIVING: "arriving",
  IN_PROGRESS: "in_progress",
  COMPLETED: "completed",
  CANCELLED: "cancelled",
  EXPIRED: "expired",
};

export const Role = {
  RIDER: "rider",
  DRIVER: "driver",
  STORE: "store",
  REVIEWER: "reviewer",
  COUNTER: "counter",
};

export const SavedPlaceKind = { HOME: "home", WORK: "work", OTHER: "other" };

export const TicketKind = {
  HELP: "help",
  ALERT: "alert",
  LEFT_RIDE: "left_ride",
  SUSPENSION: "suspension",
};

export const TicketState = { OPEN: "open", CLOSED: "closed" };

export const UnassignmentReason = {
  COURIER_CANCELLED: "courier_cancelled",
  COURIER_SILENT: "courier_silent",
};

export const UpdateKind = { LICENCE: "licence", VEHICLE: "vehicle", REACTIVATION: "reactivation" };

export const VehicleColour = {
  ORANGE: "orange",
  RED: "red",
  BLUE: "blue",
  GREEN: "green",
  YELLOW: "yellow",
  WHITE: "white",
  BLACK: "black",
  PURPLE: "purple",
};

export const SocketEvent = {
  APPLICATION_UPDATE: "application:update",
  CHAT_MESSAGE: "chat:message",
  CONFIG_UPDATE: "config:update",
  DEBT_UPDATE: "debt:update",
  DELIVERY_UPDATE: "delivery:update",
  DRIVER_LOCATION: "driver:location",
  DRIVER_UPDATE: "driver:update",
  REQUEST_CLOSED: "request:closed",
  REQUEST_NEW: "request:new",
  RESERVATION_UPDATE: "reservation:update",
  RIDE_UPDATE: "ride:update",
  TICKET_UPDATE: "ticket:update",
  USD_DELIVERY_UPDATE: "usd_delivery:update",
  USER_UPDATE: "user:update",
};
