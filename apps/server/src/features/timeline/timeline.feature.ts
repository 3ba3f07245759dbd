export function registerTimeline(): void {
  return;
}
