import DeleteAccountScreen from "./DeleteAccountScreen";
import EditNameScreen from "./EditNameScreen";
import PrivacyNoticeScreen from "./PrivacyNoticeScreen";
import SettingsScreen from "./SettingsScreen";

export const drawerRoutes = [
  { name: "Settings", component: SettingsScreen, icon: "settings", titleKey: "settings:title" },
];

export const stackRoutes = [
  { name: "EditName", component: EditNameScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
];

export const publicRoutes = [{ name: "PrivacyNotice", component: PrivacyNoticeScreen }];
