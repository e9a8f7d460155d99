import { api } from "../../api/generated/endpoints";
import { configReceived } from "./configSlice";

const TARIFF_TAG = { type: "config", id: "tariff" };

/** The server sends `config:update` after any change of settings, which can outdate an estimate. */
export function receiveConfigEvent(config) {
  return (dispatch) => {
    dispatch(configReceived(config));
    dispatch(api.util.invalidateTags([TARIFF_TAG]));
  };
}

export const CONFIG_ENDPOINTS = { estimateRide: { providesTags: [TARIFF_TAG] } };
