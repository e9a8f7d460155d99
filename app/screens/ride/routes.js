import { withRide } from "../../components/screen/withRide";
import HistoryObserver from "./history/HistoryObserver";
import RideDetailScreen from "./history/RideDetailScreen";
import RidesScreen from "./history/RidesScreen";
import LiveRideScreen from "./live/LiveRideScreen";
import RideObserver from "./live/RideObserver";
import RideToastObserver from "./live/RideToastObserver";
import ReceiptScreen from "./receipt/ReceiptScreen";

export const drawerRoutes = [
  { name: "Rides", component: RidesScreen, icon: "time", titleKey: "trip:history.title" },
];

export const stackRoutes = [
  { name: "LiveRide", component: withRide(LiveRideScreen) },
  { name: "Receipt", component: withRide(ReceiptScreen, "trip:receipt.title") },
  { name: "RideDetail", component: withRide(RideDetailScreen, "trip:detail.title") },
];

// RideObserver opens a new ride first, so that RideToastObserver does not announce it.
export const observers = [RideObserver, RideToastObserver, HistoryObserver];
