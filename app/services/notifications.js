import * as Notifications from "expo-notifications";

export async function requestPermission() {
  return (await Notifications.requestPermissionsAsync()).granted;
}
