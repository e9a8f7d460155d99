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
    replies: [],
    createdAt: "2027-01-09T08:00:00+00:00",
    repliedAt: null,
    ...overrides,
  };
}

export function buildTicketWithReply(overrides) {
  const reply = { id: "reply-1", body: "We found it", createdAt: "2027-01-09T09:00:00+00:00" };
  return buildTicket({ version: 2, replies: [reply], repliedAt: reply.createdAt, ...overrides });
}
