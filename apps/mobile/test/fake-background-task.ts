export function createFakeBackgroundTask() {
  let isScheduled = false;
  return {
    isScheduled: () => isScheduled,
    async schedule() {
      isScheduled = true;
    },
    async cancel() {
      isScheduled = false;
    },
  };
}
