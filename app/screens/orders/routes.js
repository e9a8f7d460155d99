import OrderDetailScreen from "./detail/OrderDetailScreen";
import NewOrderScreen from "./form/NewOrderScreen";
import OrdersScreen from "./list/OrdersScreen";
import CourierMapScreen from "./map/CourierMapScreen";

export const drawerRoutes = [
  {
    name: "Orders",
    component: OrdersScreen,
    icon: "storefront",
    titleKey: "store:drawerTitle",
    role: "store",
    isHome: true,
  },
];

export const stackRoutes = [
  { name: "NewOrder", component: NewOrderScreen },
  { name: "OrderDetail", component: OrderDetailScreen },
  { name: "CourierMap", component: CourierMapScreen },
];
