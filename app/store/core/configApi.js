import { api } from "../../api/generated/endpoints";
import { dispatchResponse } from "../requests";
import { configReceived } from "./configSlice";

const TARIFF_TAG = { type: "config", id: "tariff" };

/** The server sends `config:update` after any change of settings, which can outdate an estimate. */
export function receiveConfigEvent(config) {
  return (dispatch) => {
    dispatch(configReceived(config));
    dispatch(api.util.invalidateTags([TARIFF_TAG]));
  };
}

export const CONFIG_ENDPOINTS = {
  getConfig: { onQueryStarted: dispatchResponse(configReceived) },
  estimateRide: { providesTags: [TARIFF_TAG] },
};
