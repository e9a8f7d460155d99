import { withRide } from "../../components/withRide";
import HistoryObserver from "./HistoryObserver";
import LiveRideScreen from "./LiveRideScreen";
import ReceiptScreen from "./ReceiptScreen";
import RideDetailScreen from "./RideDetailScreen";
import RideObserver from "./RideObserver";
import RidesScreen from "./RidesScreen";

export const drawerRoutes = [
  { name: "Rides", component: RidesScreen, icon: "time", titleKey: "trip:history.title" },
];

export const stackRoutes = [
  { name: "LiveRide", component: withRide(LiveRideScreen) },
  { name: "Receipt", component: withRide(ReceiptScreen, "trip:receipt.title") },
  { name: "RideDetail", component: withRide(RideDetailScreen, "trip:detail.title") },
];

export const observers = [RideObserver, HistoryObserver];
