import { i18n } from "../../locales/i18n";
import { playHaptic } from "../../services/haptics";
import { formatCurrency, getLocalizedText } from "../../utils/format";
import { describeCancellation } from "../../utils/jobs";
import { joinDetails } from "../../utils/text";
import { showToast } from "../../utils/toast";
import { selectIsForeground } from "../core/connectionSlice";
import { jobCancelled } from "./driverSlice";
import { hasOfferOpened } from "./offerListeners";
import { offerEnded, selectOffer } from "./offersSlice";

const UNANSWERED_STATES = ["expired", "withdrawn"];

function selectShouldPlayHorn(state) {
  return selectOffer(state) !== null && selectIsForeground(state);
}

/** Unlike the listener API's `condition`, this also checks the current state. */
async function waitForState({ getState, condition }, predicate) {
  if (!predicate(getState())) await condition((_action, state) => predicate(state));
}

async function playHorn(_action, listenerApi) {
  playHaptic("warning");
  const stopHorn = await listenerApi.extra.services.notifications.startHorn();
  try {
    await waitForState(listenerApi, (state) => !selectShouldPlayHorn(state));
  } finally {
    stopHorn();
  }
}

async function notifyOfferInBackground(_action, listenerApi) {
  const { notifications } = listenerApi.extra.services;
  const offer = selectOffer(listenerApi.getState());
  const hasEnded = (state) => selectOffer(state) !== offer;

  await waitForState(listenerApi, (state) => hasEnded(state) || !selectIsForeground(state));
  if (hasEnded(listenerApi.getState())) return;
  await notifications.showNotification({
    id: offer.id,
    channelId: "requests",
    title: i18n.t(`driver:offer.title.${offer.type}`),
    body: joinDetails(formatCurrency(offer.fareLbp), getLocalizedText(offer.pickupName)),
  });
  await waitForState(listenerApi, hasEnded);
  await notifications.dismissNotification(offer.id);
}

export function registerAlertListeners(startListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldPlayHorn(state) && !selectShouldPlayHorn(previousState),
    effect: playHorn,
  });

  startListening({ predicate: hasOfferOpened, effect: notifyOfferInBackground });

  startListening({
    predicate: (action, _state, previousState) =>
      offerEnded(action) &&
      action.payload.id === selectOffer(previousState)?.id &&
      UNANSWERED_STATES.includes(action.payload.state),
    effect: ({ payload }) => showToast("info", i18n.t(`driver:offer.${payload.state}`)),
  });

  startListening({
    actionCreator: jobCancelled,
    effect: async ({ payload: job }, { getState, extra }) => {
      playHaptic("error");
      if (selectIsForeground(getState())) return;
      await extra.services.notifications.showNotification({
        id: job.id,
        channelId: "updates",
        title: describeCancellation(job),
        body: i18n.t("driver:cancellation.message"),
      });
    },
  });
}
