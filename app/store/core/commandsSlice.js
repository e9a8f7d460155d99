import { createSlice } from "@reduxjs/toolkit";
import { sessionEnded } from "./sessionSlice";

/**
 * @typedef {object} Command A request that was sent with an Idempotency-Key.
 * @property {string} id Equal for every attempt at the same action: see buildCommandId.
 * @property {string} endpointName
 * @property {string} idempotencyKey
 * @property {number} sentAtMs The server's time at the last attempt.
 */

export function buildCommandId(url, subject) {
  return `${url} ${subject}`;
}

/** `unconfirmed` holds each Command whose result the phone has not received. */
export const commandsSlice = createSlice({
  name: "commands",
  initialState: { unconfirmed: [] },
  reducers: {
    commandSent(state, { payload: command }) {
      state.unconfirmed = [...state.unconfirmed.filter(({ id }) => id !== command.id), command];
    },
    commandSettled(state, { payload: commandId }) {
      state.unconfirmed = state.unconfirmed.filter(({ id }) => id !== commandId);
    },
  },
  // Every launch without a token dispatches sessionEnded, also in the middle of a sign-in.
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.unconfirmed = state.unconfirmed.filter(
        ({ endpointName }) => endpointName === "verifyCode",
      );
    }),
  selectors: {
    selectUnconfirmedCommands: ({ unconfirmed }) => unconfirmed,
    selectUnconfirmedCommand: ({ unconfirmed }, commandId) =>
      unconfirmed.find(({ id }) => id === commandId),
  },
});

export const { commandSent, commandSettled } = commandsSlice.actions;
export const { selectUnconfirmedCommands, selectUnconfirmedCommand } = commandsSlice.selectors;
