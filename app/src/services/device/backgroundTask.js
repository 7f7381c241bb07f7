import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'check-saved-tickets';
// The least that the systems allow; the default is 12 hours.
const INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads: the system may start the app for the task alone. */
export function defineBackgroundTask(work) {
  TaskManager.defineTask(TASK_NAME, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export const registerBackgroundTask = () =>
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
