// Copied from the app's enums by `npm run build:web`. Do not edit.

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

export const RideState = {
  REQUESTED: "requested",
  ACCEPTED: "accepted",
  ARRIVING: "arriving",
  IN_PROGRESS: "in_progress",
  COMPLETED: "completed",
  CANCELLED: "cancelled",
  EXPIRED: "expired",
};
