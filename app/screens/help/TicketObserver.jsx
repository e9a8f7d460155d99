import { addListener } from "@reduxjs/toolkit";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { showToast } from "../../utils/toast";

const TICKET_LISTENER = {
  actionCreator: createSocketEventAction("ticket:update"),
  effect: ({ payload: ticket }, { dispatch }) => {
    dispatch(api.util.invalidateTags(["support"]));
    if (ticket.repliedAt) showToast("info", i18n.t("help:tickets.updated"));
  },
};

/** Refetches the tickets on screen when one changes, and announces an answer. */
export default function TicketObserver() {
  const dispatch = useDispatch();
  useEffect(() => dispatch(addListener(TICKET_LISTENER)), [dispatch]);
  return null;
}
