import ScannerScreen from "./ScannerScreen";

export const drawerRoutes = [
  {
    name: "Scanner",
    component: ScannerScreen,
    icon: "qr-code",
    titleKey: "counter:title",
    role: "counter",
    isHome: true,
  },
];
