/** Calls `stop` at the first SIGINT or SIGTERM, then exits. Later signals are ignored, because npm repeats them. */
export function stopOnSignal(stop: () => Promise<void>): void {
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void signalReceived.then(stop).then(() => process.exit(0));
}
