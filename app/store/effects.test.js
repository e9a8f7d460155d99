import { createExclusiveEffect } from "./effects";

test("an action during a run starts no concurrent run", () => {
  const runTask = jest.fn(() => new Promise(() => {}));
  const effect = createExclusiveEffect(runTask);

  effect();
  effect();

  expect(runTask).toHaveBeenCalledTimes(1);
});

test("actions during a run cause one more run", async () => {
  const runTask = jest.fn(async () => {});
  const effect = createExclusiveEffect(runTask);

  await Promise.all([effect(), effect(), effect()]);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test("a failed run does not block the next one", async () => {
  const runTask = jest.fn().mockRejectedValueOnce(new Error("Storage is full"));
  const effect = createExclusiveEffect(runTask);
  await expect(effect()).rejects.toThrow();

  await effect();

  expect(runTask).toHaveBeenCalledTimes(2);
});
