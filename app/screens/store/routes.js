import CourierMapScreen from "./CourierMapScreen";
import NewOrderScreen from "./NewOrderScreen";
import OrderDetailScreen from "./OrderDetailScreen";
import OrdersScreen from "./OrdersScreen";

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
