// Runs expo-background-task's own JavaScript, above a mock of its native module.
import { requireNativeModule } from "expo";
import { BackgroundTaskResult, BackgroundTaskStatus } from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { cancelTask, defineTask, scheduleTask } from "./backgroundTask";

jest.mock("expo", () => {
  const nativeModule = {
    getStatusAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
    unregisterTaskAsync: jest.fn(),
  };
  return { isRunningInExpoGo: () => false, requireNativeModule: () => nativeModule };
});
jest.mock("expo-task-manager", () => {
  const defineTask = jest.fn();
  return {
    defineTask,
    isTaskDefined: (taskName) => defineTask.mock.lastCall[0] === taskName,
    isTaskRegisteredAsync: jest.fn(),
  };
});

const nativeModule = requireNativeModule("ExpoBackgroundTask");
const runTask = jest.fn();
let taskName;
let executeTask;

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
  defineTask(runTask);
  [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
});

test("the defined task is registered with an interval of 15 minutes", async () => {
  await scheduleTask();

  expect(nativeModule.registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 15 }]]);
});

test("scheduling a registered task does not postpone it", async () => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);

  await scheduleTask();

  expect(nativeModule.registerTaskAsync).not.toHaveBeenCalled();
});

test("cancelling unregisters the defined task", async () => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);

  await cancelTask();

  expect(nativeModule.unregisterTaskAsync.mock.calls).toEqual([[taskName]]);
});

test("a run that resolves reports success", async () => {
  runTask.mockResolvedValue();

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

test("a run that fails rejects, so that TaskManager logs its error", async () => {
  runTask.mockRejectedValue(new Error("The keystore is unavailable"));

  await expect(executeTask()).rejects.toThrow("The keystore is unavailable");
});
