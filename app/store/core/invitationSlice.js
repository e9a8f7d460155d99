import { createSlice } from "@reduxjs/toolkit";
import { userReceived } from "./sessionSlice";

const INVITATION_URL_PATTERN = /\binvite\/([A-Z\d]{6})\b/;

/** The code of the invitation link that opened the app, kept until a user has registered. */
export const invitationSlice = createSlice({
  name: "invitation",
  initialState: { inviteCode: "" },
  reducers: {
    urlOpened(state, { payload: url }) {
      state.inviteCode = url.match(INVITATION_URL_PATTERN)?.[1] ?? state.inviteCode;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userReceived, (state, { payload: user }) => {
      if (user.name) state.inviteCode = "";
    }),
  selectors: { selectLinkedInviteCode: (invitation) => invitation.inviteCode },
});

export const { urlOpened } = invitationSlice.actions;
export const { selectLinkedInviteCode } = invitationSlice.selectors;
