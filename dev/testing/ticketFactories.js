import { buildTime } from "./rideFactories";

export function buildTicket(overrides) {
  return {
    id: "ticket-1",
    version: 1,
    userId: "user-1",
    kind: "help",
    state: "open",
    body: "I left my bag",
    isUrgent: false,
    rideId: null,
    ride: null,
    deliveryId: null,
    job: null,
    replies: [],
    unreadReplyCount: 0,
    reopenableUntil: null,
    alert: null,
    createdAt: "2027-01-09T08:00:00+00:00",
    repliedAt: null,
    ...overrides,
  };
}

export function buildTicketWithReply(overrides) {
  const reply = {
    id: "reply-1",
    body: "We found it",
    isFromUser: false,
    createdAt: "2027-01-09T09:00:00+00:00",
  };
  return buildTicket({ version: 2, replies: [reply], repliedAt: reply.createdAt, ...overrides });
}

export function buildAlert(alertOverrides, ticketOverrides) {
  const alert = {
    seenAt: null,
    reviewerName: null,
    markedSafeAt: null,
    expiresAt: buildTime(7200),
    ...alertOverrides,
  };
  return buildTicket({ kind: "alert", body: "", isUrgent: true, alert, ...ticketOverrides });
}
