import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'send-outbox';
// In minutes: the least that Android allows. The OS decides when it really runs.
const OPTIONS = { minimumInterval: 15 };

/** Has the OS run `work` now and then while the app is closed. Call it once, as the bundle loads. */
export function runInBackground(work) {
  TaskManager.defineTask(TASK, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  return BackgroundTask.registerTaskAsync(TASK, OPTIONS);
}
