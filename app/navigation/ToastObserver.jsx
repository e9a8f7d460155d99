import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ApplicationState, Role } from "../api/generated/enums";
import { i18n } from "../locales/i18n";
import { useStageText } from "../screens/ride/live/useStageText";
import { REVIEW_STATES, selectApplication } from "../store/application/applicationSlice";
import { selectLastUnreadMessage } from "../store/chat/chatSlice";
import { selectActiveRide } from "../store/rides/ridesSlice";
import { selectUnreadTicket } from "../store/support/ticketsSlice";
import { getTopRoute } from "../utils/navigation";
import { getCounterpartName } from "../utils/rideText";
import { truncateText } from "../utils/text";
import { showToast } from "../utils/toast";

const MAX_PREVIEW_LENGTH = 60;
const { APPROVED, NEEDS_CHANGES, REJECTED } = ApplicationState;

/** Shows `text` in a toast when it or `eventId` changes, unless the screen `routeName` is on top. */
function useToastOutside(routeName, text, eventId) {
  const navigation = useNavigation();
  useEffect(() => {
    if (text && getTopRoute(navigation).name !== routeName) showToast("info", text);
  }, [navigation, routeName, text, eventId]);
}

function useRideStageToast() {
  const ride = useSelector((state) => selectActiveRide(state, Role.RIDER));
  useToastOutside("LiveRide", useStageText(ride)?.title);
}

function useMessageToast(viewerRole) {
  const { t } = useTranslation("chat");
  const ride = useSelector((state) => selectActiveRide(state, viewerRole));
  const message = useSelector((state) => ride && selectLastUnreadMessage(state, ride.id));
  const body = message && truncateText(message.body, MAX_PREVIEW_LENGTH);
  useToastOutside(
    "Chat",
    body && t("preview", { name: getCounterpartName(ride), body }),
    message?.id,
  );
}

function useApplicationDecisionToast() {
  const navigation = useNavigation();
  const { state, updateKind } = useSelector(selectApplication) ?? {};
  const previousStateRef = useRef(state);

  useEffect(() => {
    const previousState = previousStateRef.current;
    previousStateRef.current = state;
    const isNewDecision =
      state !== previousState &&
      REVIEW_STATES.includes(previousState) &&
      [APPROVED, NEEDS_CHANGES, REJECTED].includes(state);
    if (isNewDecision && getTopRoute(navigation).name !== "Application") {
      const notice = updateKind
        ? i18n.t(`application:update.notices.${state}`)
        : i18n.t(`application:notices.${state}`);
      showToast(state === APPROVED ? "success" : "info", notice);
    }
  }, [state, updateKind, navigation]);
}

function useTicketReplyToast() {
  const navigation = useNavigation();
  const { id: unreadId, repliedAt } = useSelector(selectUnreadTicket) ?? {};

  useEffect(() => {
    if (repliedAt && getTopRoute(navigation).params?.ticketId !== unreadId) {
      showToast("info", i18n.t("help:tickets.replyNotice"));
    }
  }, [unreadId, repliedAt, navigation]);
}

/** Reports changes that the screen on top does not show. */
export default function ToastObserver() {
  useRideStageToast();
  useMessageToast(Role.RIDER);
  useMessageToast(Role.DRIVER);
  useApplicationDecisionToast();
  useTicketReplyToast();
  return null;
}
