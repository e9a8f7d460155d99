import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { PAGED_LISTS } from "../../../api/generated/pagedLists";
import { usePagedList } from "../../../hooks/usePagedList";
import { i18n } from "../../../locales/i18n";
import {
  selectMayHaveOpenTicket,
  selectUnreadTicketIds,
} from "../../../store/support/ticketsSlice";
import { showToast } from "../../../utils/toast";

/** Fetches the replies that were sent while the app was closed, and announces an unread one. */
export default function TicketObserver() {
  const navigation = useNavigation();
  const mayHaveOpenTicket = useSelector(selectMayHaveOpenTicket);
  const unreadId = useSelector(selectUnreadTicketIds).at(-1);
  usePagedList(PAGED_LISTS.listTickets, {}, { skip: !mayHaveOpenTicket });

  useEffect(() => {
    if (!unreadId) return;
    const isOnScreen = navigation.getState().routes.at(-1).params?.ticketId === unreadId;
    if (!isOnScreen) showToast("info", i18n.t("help:tickets.replyNotice"));
  }, [unreadId, navigation]);

  return null;
}
