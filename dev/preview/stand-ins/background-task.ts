import type { BackgroundTask } from '@family-safety/mobile/src/platform/background-task';

/** A closed tab runs no code, so the task never runs. */
export const backgroundTask: BackgroundTask = {
  schedule: () => Promise.resolve(),
  cancel: () => Promise.resolve(),
};
