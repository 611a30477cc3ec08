import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'toeboard-sync';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Looks after unsent work while the app is not on screen. */
export const background = {
  /**
   * Call this as the bundle loads: the system may start the app for the task alone.
   * @param {() => Promise<boolean>} sync
   */
  install(sync) {
    defineTask(TASK, async () =>
      (await sync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },

  /** Call this once someone is signed in. */
  protectWork: () => registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
};
