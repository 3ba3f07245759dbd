import type * as ExpoBackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { BackgroundTask } from '../platform/background-task';

type TaskManagerModule = Pick<typeof TaskManager, 'defineTask'>;
type SchedulerModule = Pick<typeof ExpoBackgroundTask, 'registerTaskAsync' | 'unregisterTaskAsync'>;

/** The shortest interval that Android's WorkManager allows. */
const MIN_INTERVAL_MIN = 15;

/**
 * Call it at module scope of the entry point: Android runs a task by loading the bundle, without rendering the app.
 * On iOS the task never runs, because the app does not declare the `processing` background mode.
 */
export function defineBackgroundTask(
  taskManager: TaskManagerModule,
  scheduler: SchedulerModule,
  { name, run }: { name: string; run: () => Promise<void> },
): BackgroundTask {
  if (Platform.OS !== 'android') return { schedule: () => Promise.resolve(), cancel: () => Promise.resolve() };

  // Android ignores a task's result, and repeats the task until it is unregistered.
  taskManager.defineTask(name, run);
  return {
    schedule: () => scheduler.registerTaskAsync(name, { minimumInterval: MIN_INTERVAL_MIN }),
    cancel: () => scheduler.unregisterTaskAsync(name),
  };
}
