import { createSlice } from "@reduxjs/toolkit";

/** The phone's own location permission and position. */
export const locationSlice = createSlice({
  name: "location",
  initialState: { permission: null, position: null },
  reducers: {
    permissionReceived(state, { payload: permission }) {
      state.permission = permission;
    },
    positionReceived(state, { payload: position }) {
      state.position = position;
    },
  },
  selectors: {
    selectLocationPermission: (location) => location.permission,
    selectCanLocate: ({ permission }) =>
      permission?.status === "granted" && permission.isServiceEnabled,
    selectOwnPosition: (location) => location.position,
  },
});

export const { permissionReceived, positionReceived } = locationSlice.actions;
export const { selectLocationPermission, selectCanLocate, selectOwnPosition } =
  locationSlice.selectors;

export function refreshLocationPermission() {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionReceived(await services.location.getPermission()));
  };
}

/** Shows the system prompt, and resolves to the resulting permission. */
export function requestLocationPermission() {
  return async (dispatch, _getState, { services }) =>
    dispatch(permissionReceived(await services.location.requestPermission())).payload;
}

/** A listener effect that runs while selectCanLocate is true. */
export async function watchOwnPosition(_action, { dispatch, condition, extra }) {
  const subscription = await extra.services.location.watchPosition((position) =>
    dispatch(positionReceived(position)),
  );
  try {
    await condition((_nextAction, state) => !selectCanLocate(state), { checkCurrent: true });
    dispatch(positionReceived(null));
  } finally {
    subscription.remove();
  }
}
