import { createSlice } from "@reduxjs/toolkit";
import { pickNewerSnapshot } from "../snapshots";

export const sessionSlice = createSlice({
  name: "session",
  initialState: { isSignedIn: false, user: null, homeRouteName: null, endReason: null },
  reducers: {
    sessionStarted(state, { payload: user }) {
      state.isSignedIn = true;
      state.user = user;
    },
    /** The root reducer resets every slice of user data on this action. */
    sessionEnded(state, { payload: reason = null }) {
      state.endReason = reason;
    },
    endReasonDismissed(state) {
      state.endReason = null;
    },
    homeRouteSelected(state, { payload: routeName }) {
      state.homeRouteName = routeName;
    },
    userReceived(state, { payload: user }) {
      state.user = pickNewerSnapshot(state.user, user);
    },
  },
  selectors: {
    selectIsSignedIn: (session) => session.isSignedIn,
    selectIsSuspended: (session) => session.endReason === "account_suspended",
    selectUser: (session) => session.user,
    selectHasRole: (session, role) => session.user?.roles.includes(role) ?? false,
    selectHomeRouteName: (session) => session.homeRouteName,
  },
});

export const { sessionStarted, sessionEnded, endReasonDismissed, homeRouteSelected, userReceived } =
  sessionSlice.actions;
export const {
  selectIsSignedIn,
  selectIsSuspended,
  selectUser,
  selectHasRole,
  selectHomeRouteName,
} = sessionSlice.selectors;
