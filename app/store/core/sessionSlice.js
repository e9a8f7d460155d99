import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { pickNewerSnapshot } from "../snapshots";

const userReceived = isAnyOf(
  createSocketEventAction("user:update"),
  api.endpoints.getProfile.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
  api.endpoints.registerUser.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: "session",
  initialState: { isSignedIn: false, user: null, homeRouteName: null },
  reducers: {
    sessionStarted(state, { payload: user }) {
      state.isSignedIn = true;
      state.user = user;
    },
    /** The root reducer resets every slice of user data on this action. */
    sessionEnded() {},
    homeRouteSelected(state, { payload: routeName }) {
      state.homeRouteName = routeName;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(userReceived, (state, { payload: user }) => {
      state.user = pickNewerSnapshot(state.user, user);
    }),
  selectors: {
    selectIsSignedIn: (session) => session.isSignedIn,
    selectUser: (session) => session.user,
    selectHasRole: (session, role) => session.user?.roles.includes(role) ?? false,
    selectHomeRouteName: (session) => session.homeRouteName,
  },
});

export const { sessionStarted, sessionEnded, homeRouteSelected } = sessionSlice.actions;
export const { selectIsSignedIn, selectUser, selectHasRole, selectHomeRouteName } =
  sessionSlice.selectors;
