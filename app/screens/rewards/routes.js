import RewardsObserver from "./RewardsObserver";
import RewardsScreen from "./RewardsScreen";
import ReservationListScreen from "./reservations/ReservationListScreen";
import ReservationScreen from "./reservations/ReservationScreen";

export const drawerRoutes = [
  { name: "Rewards", component: RewardsScreen, icon: "gift", titleKey: "rewards:drawerTitle" },
];

export const stackRoutes = [
  { name: "Reservation", component: ReservationScreen },
  { name: "Reservations", component: ReservationListScreen },
];

export const observers = [RewardsObserver];
