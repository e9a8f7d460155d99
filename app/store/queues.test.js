import { drainQueue } from "./queues";

const RETRY_DELAY_MS = 1000;

function buildQueue(items) {
  return {
    findNextItem: () => items[0],
    sendItem: jest.fn(async () => ({ data: {} })),
    settleItem: () => items.shift(),
    isRetryTrigger: () => false,
    retryDelayMs: RETRY_DELAY_MS,
  };
}

function listSentItems(queue) {
  return queue.sendItem.mock.calls.map(([item]) => item);
}

test("an item that times out is retried before the next one", async () => {
  const queue = buildQueue(["first", "second"]);
  queue.sendItem.mockResolvedValueOnce({ error: { code: "timeout" } });

  await drainQueue(queue, { condition: jest.fn() });

  expect(listSentItems(queue)).toEqual(["first", "first", "second"]);
});

test("a rejected item is not retried", async () => {
  const queue = buildQueue(["first", "second"]);
  queue.sendItem.mockResolvedValueOnce({ error: { status: 404, code: "not_found" } });

  await drainQueue(queue, { condition: jest.fn() });

  expect(listSentItems(queue)).toEqual(["first", "second"]);
});

test("only a retry waits for the trigger or the delay", async () => {
  const queue = buildQueue(["first", "second"]);
  queue.sendItem.mockResolvedValueOnce({ error: { code: "timeout" } });
  const condition = jest.fn();

  await drainQueue(queue, { condition });

  expect(condition.mock.calls).toEqual([[queue.isRetryTrigger, RETRY_DELAY_MS]]);
});
