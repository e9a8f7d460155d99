// Routes each response and socket event to the module of its resource.
import { SocketEvent } from "../api/generated/enums";
import { PAGED_LISTS } from "../api/generated/pagedLists";
import { APPLICATION_ENDPOINTS, receiveApplication } from "./application/applicationApi";
import { CASH_ENDPOINTS, receiveDebtUpdate } from "./cash/cashApi";
import { CHAT_ENDPOINTS, receiveMessage } from "./chat/chatApi";
import { ACCOUNT_ENDPOINTS, receiveUserEvent } from "./core/accountApi";
import { CONFIG_ENDPOINTS, receiveConfigEvent } from "./core/configApi";
import { driverPositionReceived } from "./core/positionsSlice";
import { COUNTER_ENDPOINTS } from "./counter/counterApi";
import { DELIVERY_ENDPOINTS, receiveDeliveryEvent } from "./deliveries/deliveriesApi";
import { DRIVER_ENDPOINTS } from "./driver/driverApi";
import { profileReceived } from "./driver/driverSlice";
import { closeOffer, receiveOffer } from "./driver/offers";
import { SAVED_PLACE_ENDPOINTS } from "./places/savedPlacesApi";
import { dispatchResponse } from "./requests";
import { RESERVATION_ENDPOINTS } from "./rewards/reservationsApi";
import { reservationReceived, reservationsListed } from "./rewards/reservationsSlice";
import { receiveRide, RIDE_ENDPOINTS } from "./rides/ridesApi";
import { TICKET_ENDPOINTS } from "./support/ticketsApi";
import { ticketReceived, ticketsListed } from "./support/ticketsSlice";

/** The action creator for each event's payload. */
export const SOCKET_EVENT_ACTIONS = {
  [SocketEvent.APPLICATION_UPDATE]: receiveApplication,
  [SocketEvent.CHAT_MESSAGE]: receiveMessage,
  [SocketEvent.CONFIG_UPDATE]: receiveConfigEvent,
  [SocketEvent.DEBT_UPDATE]: receiveDebtUpdate,
  [SocketEvent.DELIVERY_UPDATE]: receiveDeliveryEvent,
  [SocketEvent.DRIVER_LOCATION]: driverPositionReceived,
  [SocketEvent.DRIVER_UPDATE]: profileReceived,
  [SocketEvent.REQUEST_CLOSED]: closeOffer,
  [SocketEvent.REQUEST_NEW]: receiveOffer,
  [SocketEvent.RESERVATION_UPDATE]: reservationReceived,
  [SocketEvent.RIDE_UPDATE]: receiveRide,
  [SocketEvent.TICKET_UPDATE]: ticketReceived,
  [SocketEvent.USD_DELIVERY_UPDATE]: receiveDeliveryEvent,
  [SocketEvent.USER_UPDATE]: receiveUserEvent,
};

/** The action creator for the items of each paged list that a slice stores. */
const PAGED_LIST_ACTIONS = {
  [PAGED_LISTS.listReservations.url]: reservationsListed,
  [PAGED_LISTS.listTickets.url]: ticketsListed,
};

function receivePages({ pages }, { url }) {
  return (dispatch) => {
    const createAction = PAGED_LIST_ACTIONS[url];
    if (createAction) dispatch(createAction(pages.flatMap((page) => page.items)));
  };
}

/** Overrides of the generated endpoints, for `api.enhanceEndpoints`. */
export const ENDPOINT_OVERRIDES = {
  ...ACCOUNT_ENDPOINTS,
  ...APPLICATION_ENDPOINTS,
  ...CASH_ENDPOINTS,
  ...CHAT_ENDPOINTS,
  ...CONFIG_ENDPOINTS,
  ...COUNTER_ENDPOINTS,
  ...DELIVERY_ENDPOINTS,
  ...DRIVER_ENDPOINTS,
  ...RESERVATION_ENDPOINTS,
  ...RIDE_ENDPOINTS,
  ...SAVED_PLACE_ENDPOINTS,
  ...TICKET_ENDPOINTS,
  getPages: { onQueryStarted: dispatchResponse(receivePages) },
};
