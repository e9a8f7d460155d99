import ReservationListScreen from "./ReservationListScreen";
import ReservationScreen from "./ReservationScreen";
import RewardsObserver from "./RewardsObserver";
import RewardsScreen from "./RewardsScreen";

export const drawerRoutes = [
  { name: "Rewards", component: RewardsScreen, icon: "gift", titleKey: "rewards:drawerTitle" },
];

export const stackRoutes = [
  { name: "Reservation", component: ReservationScreen },
  { name: "Reservations", component: ReservationListScreen },
];

export const observers = [RewardsObserver];
