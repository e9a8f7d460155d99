import { useNavigation } from "@react-navigation/native";
import { addListener } from "@reduxjs/toolkit";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { createSocketEventAction } from "../../../api/actions";
import { api } from "../../../api/generated/endpoints";
import { i18n } from "../../../locales/i18n";
import { showToast } from "../../../utils/toast";

const ticketUpdated = createSocketEventAction("ticket:update");

/** Refetches the tickets on screen when one changes, and announces an answer on other screens. */
export default function TicketObserver() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    function handleUpdate({ payload: ticket }) {
      dispatch(api.util.invalidateTags(["support"]));
      const isOnScreen = navigation.getState().routes.at(-1).params?.ticketId === ticket.id;
      if (ticket.repliedAt && !isOnScreen) showToast("info", i18n.t("help:tickets.updated"));
    }
    return dispatch(addListener({ actionCreator: ticketUpdated, effect: handleUpdate }));
  }, [dispatch, navigation]);

  return null;
}
