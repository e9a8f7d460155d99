import Constants from "expo-constants";
import { Platform } from "react-native";

/** An iOS build includes Google Maps only if GOOGLE_MAPS_IOS_API_KEY was set. */
export function isAppleMaps() {
  return Platform.OS === "ios" && !Constants.expoConfig.extra?.hasIosGoogleMapsKey;
}
