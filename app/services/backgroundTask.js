/**
 * A task that the system repeats while there is a network. Android runs it also after the app has
 * closed. iOS runs it only in a suspended app, because Expo starts JavaScript when a scene connects.
 */
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "queued-alert";
// The shortest interval that expo-background-task supports. iOS can wait much longer.
const INTERVAL_MINUTES = 15;

/** Call at the top level of an entry point, because Android runs the task without any screen. */
export function defineTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export function scheduleTask() {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}

export function cancelTask() {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
