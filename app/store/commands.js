// Sends every operation that accepts an Idempotency-Key. A command is stored with its key until its
// result is known, so that repeating it from any screen, or after a restart, takes effect once.
import { createAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { syncRequested } from "../api/actions";
import { isNetworkOrServerError, isRetryableError } from "../utils/errors";
import { getServerTimeMs } from "./core/clockSlice";
import {
  buildCommandId,
  commandSent,
  commandSettled,
  selectUnconfirmedCommand,
  selectUnconfirmedCommands,
} from "./core/commandsSlice";
import { selectIsOnline } from "./core/connectionSlice";
import { ENDPOINT_OVERRIDES } from "./resources";

/**
 * @typedef {object} CommandOptions The `extraOptions` of an endpoint's override.
 * @property {(body: object) => string} [getSubject] Requests with the same URL and subject are
 *   attempts at one action. The default subject is the whole body.
 * @property {(result: object) => Function} [onConfirmed] Returns the thunk that reports a result
 *   which is found after the caller has received an error.
 * @property {boolean} [skipLookup] Only repeating the command reveals its result.
 */

const LOOKUP_TIMEOUT_MS = 4000;
const LOOKUP_INTERVAL_MS = 10_000;
// A request that has timed out on the phone can still reach the server within this time.
export const MAX_TRANSIT_MS = 120_000;

export const responseLost = createAction("commands/responseLost");

/** @returns {CommandOptions} */
function getOptions(endpointName) {
  return ENDPOINT_OVERRIDES[endpointName]?.extraOptions ?? {};
}

/** Resolves to the command's response, null if it has not succeeded, or undefined on an error. */
async function fetchResult({ idempotencyKey }, connection) {
  const url = `/me/commands/${idempotencyKey}`;
  const { data } = await connection.sendRequest({ url, timeout: LOOKUP_TIMEOUT_MS });
  return data?.result;
}

/** Sends an axios `request`. Resolves to `{ data }`, or to `{ error }` with its `idempotencyKey`. */
export function sendCommand(endpointName, request) {
  return async (dispatch, getState, { connection, flushStorage }) => {
    const { getSubject = JSON.stringify, skipLookup } = getOptions(endpointName);
    const id = buildCommandId(request.url, getSubject(request.data));
    const earlierAttempt = selectUnconfirmedCommand(getState(), id);
    const idempotencyKey =
      earlierAttempt?.idempotencyKey ?? request.headers["Idempotency-Key"] ?? randomUUID();
    const command = { id, endpointName, idempotencyKey, sentAtMs: getServerTimeMs(getState()) };
    dispatch(commandSent(command));
    await flushStorage();

    const headers = { ...request.headers, "Idempotency-Key": idempotencyKey };
    const { data, error } = await connection.sendRequest({ ...request, headers });
    if (!error || !isRetryableError(error)) {
      dispatch(commandSettled(id));
      return error ? { error } : { data };
    }

    const mayHaveSucceeded = isNetworkOrServerError(error) && error.code !== "offline";
    const result = mayHaveSucceeded && !skipLookup && (await fetchResult(command, connection));
    const isUnconfirmed = !result && (mayHaveSucceeded || earlierAttempt);
    dispatch(isUnconfirmed ? responseLost() : commandSettled(id));
    return result ? { data: result } : { error: { ...error, idempotencyKey } };
  };
}

async function confirmCommand(command, { dispatch, getState, extra }) {
  const isPastTransit = getServerTimeMs(getState()) - command.sentAtMs > MAX_TRANSIT_MS;
  const result = await fetchResult(command, extra.connection);
  // During the lookup, the user may have repeated the command or signed out.
  if (selectUnconfirmedCommand(getState(), command.id) !== command) return;

  if (result || (result === null && isPastTransit)) dispatch(commandSettled(command.id));
  if (result) {
    const { onConfirmed } = getOptions(command.endpointName);
    if (onConfirmed) dispatch(onConfirmed(result));
    dispatch(syncRequested());
  }
}

function selectCommandsToLookUp(state) {
  if (!selectIsOnline(state)) return [];
  return selectUnconfirmedCommands(state).filter(
    ({ endpointName }) => !getOptions(endpointName).skipLookup,
  );
}

/** Asks the server for the result of each unconfirmed command. It never sends one again. */
export async function confirmCommands(listenerApi) {
  const { getState, condition } = listenerApi;
  while (selectCommandsToLookUp(getState()).length > 0) {
    const commands = selectCommandsToLookUp(getState());
    await Promise.all([
      ...commands.map((command) => confirmCommand(command, listenerApi)),
      condition(syncRequested.match, LOOKUP_INTERVAL_MS),
    ]);
  }
}
