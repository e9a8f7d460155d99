import DriverPickerScreen from "./drivers/DriverPickerScreen";
import EstimateScreen from "./estimate/EstimateScreen";
import HomeScreen from "./home/HomeScreen";
import EndpointPinScreen from "./plan/EndpointPinScreen";
import PlanRideScreen from "./plan/PlanRideScreen";
import AddressPinScreen from "./saved/AddressPinScreen";
import AddressSearchScreen from "./saved/AddressSearchScreen";
import SavedPlaceFormScreen from "./saved/SavedPlaceFormScreen";
import SavedPlacesScreen from "./saved/SavedPlacesScreen";

export const drawerRoutes = [
  {
    name: "Home",
    component: HomeScreen,
    icon: "home",
    titleKey: "rider:drawerTitle",
    isHome: true,
  },
];

export const stackRoutes = [
  { name: "PlanRide", component: PlanRideScreen },
  { name: "EndpointPin", component: EndpointPinScreen },
  { name: "Estimate", component: EstimateScreen },
  { name: "DriverPicker", component: DriverPickerScreen },
  { name: "SavedPlaces", component: SavedPlacesScreen },
  { name: "SavedPlaceForm", component: SavedPlaceFormScreen },
  { name: "AddressSearch", component: AddressSearchScreen },
  { name: "AddressPin", component: AddressPinScreen },
];
