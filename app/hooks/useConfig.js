import { useSelector } from "react-redux";
import { selectConfig } from "../store/core/configSlice";

/**
 * The settings are loaded before any signed-in screen renders.
 *
 * @returns {import("../api/generated/types").Config}
 */
export function useConfig() {
  return useSelector(selectConfig);
}
