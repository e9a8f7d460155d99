export { requestCameraPermissionsAsync as requestCameraPermission } from "expo-image-picker";
