export function isDeliveryOpen(delivery) {
  return delivery.endedAt === null;
}

export function hasActiveCourier(delivery) {
  return delivery.state === "assigned" || delivery.state === "picked_up";
}
