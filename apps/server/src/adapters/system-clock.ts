import type { Clock } from '../clock';

export const systemClock: Clock = {
  now: () => new Date(),

  repeat(intervalMs, task) {
    let currentRun = Promise.resolve();
    // A random first delay keeps tasks with the same interval from occupying the database pool at the same moment.
    let timer = setTimeout(startRun, intervalMs * Math.random());

    function startRun(): void {
      currentRun = task().then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
    }

    return async () => {
      await currentRun;
      clearTimeout(timer);
    };
  },
};
