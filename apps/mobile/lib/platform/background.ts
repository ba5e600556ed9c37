import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'read-news';
/** The least that Android accepts. Either system may wait far longer. */
const EVERY_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
export function defineBackgroundRun(run: () => Promise<boolean>) {
  defineTask(TASK, async () => ((await run()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

export const startBackgroundRuns = () => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });

export const stopBackgroundRuns = () => unregisterTaskAsync(TASK);
