export function registerWatchSettings(): void {
  return;
}
