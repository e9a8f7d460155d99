import { isRetryableError } from "../utils/errors";

/**
 * @typedef {object} Queue Stored work that is repeated until the server accepts or rejects it.
 * @property {(storeApi: object) => any} findNextItem Its result is falsy if nothing can be sent.
 * @property {(item: any, storeApi: object) => Promise<object>} sendItem Resolves to `{ data }` or
 *   `{ error }`.
 * @property {(item: any, result: object, storeApi: object) => any} settleItem Removes the item.
 * @property {(action: object) => boolean} isRetryTrigger Matches the actions that end the delay.
 * @property {number} retryDelayMs
 */

/**
 * Sends `item` once, and resolves to whether it was settled.
 * @param {Queue} queue
 */
export async function attemptItem(queue, item, storeApi) {
  const result = await queue.sendItem(item, storeApi);
  if (result.error && isRetryableError(result.error)) return false;
  await queue.settleItem(item, result, storeApi);
  return true;
}

/**
 * Sends one item at a time, until `findNextItem` finds none.
 * @param {Queue} queue
 */
export async function drainQueue(queue, listenerApi) {
  let item = await queue.findNextItem(listenerApi);
  while (item) {
    const isSettled = await attemptItem(queue, item, listenerApi);
    if (!isSettled) await listenerApi.condition(queue.isRetryTrigger, queue.retryDelayMs);
    item = await queue.findNextItem(listenerApi);
  }
}
