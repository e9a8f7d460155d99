import HelpScreen from "./HelpScreen";
import NewTicketScreen from "./tickets/NewTicketScreen";
import TicketListScreen from "./tickets/TicketListScreen";
import TicketObserver from "./tickets/TicketObserver";
import TicketScreen from "./tickets/TicketScreen";

export const drawerRoutes = [
  { name: "Help", component: HelpScreen, icon: "help-buoy", titleKey: "help:title" },
];

export const stackRoutes = [
  // SOS and a live ride open Help above the current screen, so that going back returns to it.
  { name: "EmergencyHelp", component: HelpScreen },
  { name: "NewTicket", component: NewTicketScreen },
  { name: "Tickets", component: TicketListScreen },
  { name: "Ticket", component: TicketScreen },
];

export const observers = [TicketObserver];
