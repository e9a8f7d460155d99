import ActiveJobBar from "./ActiveJobBar";
import DriverHomeScreen from "./DriverHomeScreen";
import DriverJobScreen from "./DriverJobScreen";
import DriverObserver from "./DriverObserver";
import DeliveryFailureScreen from "./courier/DeliveryFailureScreen";

export const drawerRoutes = [
  {
    name: "DriverHome",
    component: DriverHomeScreen,
    icon: "speedometer",
    titleKey: "driver:drawerTitle",
    role: "driver",
    isHome: true,
  },
];

export const stackRoutes = [
  { name: "DriverJob", component: DriverJobScreen },
  { name: "DeliveryFailure", component: DeliveryFailureScreen },
];

export const observers = [DriverObserver, ActiveJobBar];
