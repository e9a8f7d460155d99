import HomeScreen from "./HomeScreen";

export const drawerRoutes = [
  {
    name: "Home",
    component: HomeScreen,
    icon: "home",
    titleKey: "rider:drawerTitle",
    isHome: true,
  },
];
