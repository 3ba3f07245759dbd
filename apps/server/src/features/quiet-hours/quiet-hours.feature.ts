export function registerQuietHours(): void {
  return;
}
