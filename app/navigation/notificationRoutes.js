import { Role } from "../api/generated/enums";

/**
 * Returns the screen for a push message's `data`. Rides, requests and a courier's deliveries have
 * none, because their observers open the screen for the current state.
 */
export function getNotificationRoute({ type, role, rideId, ticketId, reservationId, deliveryId }) {
  switch (type) {
    case "chat":
      return { name: "Chat", params: { rideId } };
    case "ticket":
      return { name: "Ticket", params: { ticketId } };
    case "reservation":
      return { name: "Reservation", params: { reservationId } };
    case "licence":
      return { name: "Documents" };
    case "application":
      return { name: "Application" };
    case "delivery":
      return role === Role.STORE ? { name: "OrderDetail", params: { deliveryId } } : null;
    case "debt":
      return role === Role.STORE
        ? { name: "Menu", params: { screen: "Orders", params: { tab: "cash" } } }
        : { name: "StoreDebts" };
    default:
      return null;
  }
}
