import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMigrate, getStoredState } from "redux-persist";
import { JobType, Role } from "../api/generated/enums";
import { isRideActive } from "../utils/rides";
import { isQueued } from "./chat/chatSlice";
import { buildCommandId } from "./core/commandsSlice";
import { GENERAL_DRAFT_KEY } from "./support/ticketsSlice";

// Version 1 stored queries without their tags. A getPages query has its tag in its arguments.
const VERSION_1_TAGS = {
  getActiveRide: "rides",
  getConfig: "config",
  getCounterStore: "stores",
  getCurrentApplication: "applications",
  getDelivery: "deliveries",
  getDriverState: "tracking",
  getProfile: "accounts",
  getReservation: "gifts",
  getRide: "rides",
  getTicket: "support",
  getTodayEarnings: "earnings",
  listActiveDeliveries: "deliveries",
  listActiveReservations: "gifts",
  listGifts: "gifts",
  listMessages: "chat",
  listRides: "rides",
  listSavedPlaces: "saved_places",
  listStores: "stores",
};

function addProvidedTags(state) {
  const tagEntries = Object.entries(state.queries ?? {}).map(([cacheKey, query]) => [
    cacheKey,
    [{ type: query.originalArgs?.tag ?? VERSION_1_TAGS[query.endpointName] }],
  ]);
  return { ...state, provided: { tags: {}, keys: Object.fromEntries(tagEntries) } };
}

/** Version 1 had no `commands` slice, and stored the keys of unconfirmed scans in `counter`. */
async function migrateCommands(state) {
  if (state) return state;
  const counter = await getStoredState({ key: "counter", storage: AsyncStorage });
  const unconfirmed = Object.entries(counter?.idempotencyKeys ?? {}).map(
    ([qrToken, idempotencyKey]) => ({
      id: buildCommandId("/scan", qrToken),
      endpointName: "scanReservation",
      idempotencyKey,
      sentAtMs: Date.now(),
    }),
  );
  return { unconfirmed };
}

/** Version 1 stored the text of one draft, and which tickets were unread. */
function migrateTickets({ draftBody, unreadIds, ...state }) {
  const ticketEntries = Object.values(state.snapshots).map((ticket) => [
    ticket.id,
    {
      ...ticket,
      job: ticket.ride && { ...ticket.ride, type: JobType.RIDE },
      unreadReplyCount: unreadIds.includes(ticket.id) ? 1 : 0,
    },
  ]);
  const drafts = draftBody ? { [GENERAL_DRAFT_KEY]: { body: draftBody, isUrgent: false } } : {};
  return { ...state, snapshots: Object.fromEntries(ticketEntries), drafts };
}

/** Version 1 listed the IDs of unresolved failed orders apart from their snapshots. */
function migrateDeliveries({ unhandledEndingIds, ...state }) {
  const orderEntries = Object.entries(state.store).map(([id, order]) => [
    id,
    { ...order, isFailurePending: unhandledEndingIds.includes(id) },
  ]);
  return { ...state, store: Object.fromEntries(orderEntries) };
}

/** Version 1 was the only record of the cash and the package that the driver owed to stores. */
function migrateDriver({ storeDebts = [], ...state }) {
  const packageIds = state.undeliveredOrder ? [state.undeliveredOrder.id] : [];
  const hasReminders = storeDebts.length + packageIds.length > 0;
  return { ...state, unsentReminders: hasReminders ? { cash: storeDebts, packageIds } : null };
}

/** Version 1 kept the rider's name and addresses in a driver's ended rides. */
function migrateRides(state) {
  const snapshots = state.snapshots.filter(
    (ride) => ride.viewerRole === Role.RIDER || isRideActive(ride),
  );
  return { ...state, snapshots };
}

/** Version 1 stored no `chatExpiresAt`, so a driver's chats of ended rides would never expire. */
async function migrateChat(state) {
  const rides = await getStoredState({ key: "rides", storage: AsyncStorage });
  const rideIds = rides ? migrateRides(rides).snapshots.map(({ id }) => id) : [];
  const chats = state.chats.filter(
    (chat) => rideIds.includes(chat.rideId) || chat.localMessages.some(isQueued),
  );
  return { ...state, chats };
}

/** redux-persist's `migrate` function for each storage key whose shape has changed. */
export const MIGRATIONS = {
  api: createMigrate({ 2: addProvidedTags }),
  commands: migrateCommands,
  tickets: createMigrate({ 2: migrateTickets }),
  deliveries: createMigrate({ 2: migrateDeliveries }),
  driver: createMigrate({ 2: migrateDriver }),
  rides: createMigrate({ 2: migrateRides }),
  chat: createMigrate({ 2: migrateChat }),
};
