export function registerAlarms(): void {
  return;
}
