import Toast from "react-native-toast-message";
import { getErrorMessage } from "./errors";

/** @param {"success" | "error" | "info"} type */
export function showToast(type, message) {
  Toast.show({ type, text1: message });
}

export function showErrorToast(error) {
  showToast("error", getErrorMessage(error));
}
