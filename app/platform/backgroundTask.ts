import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'pull-messages';
/** The shortest that Android allows. Both systems wait longer when they see fit. */
const MINIMUM_MINUTES = 15;

/** Call it while the bundle loads: the system starts the task without mounting any screen. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const enableBackgroundTask = (enabled: boolean): Promise<void> =>
  enabled ? registerTaskAsync(NAME, { minimumInterval: MINIMUM_MINUTES }) : unregisterTaskAsync(NAME);
