import type { Clock } from '../clock';

export const systemClock: Clock = {
  now: () => new Date(),

  repeat(intervalMs, task) {
    let currentRun = Promise.resolve();
    const timer = setTimeout(() => {
      currentRun = task().then(() => void timer.refresh());
    }, intervalMs);

    return async () => {
      await currentRun;
      clearTimeout(timer);
    };
  },
};
