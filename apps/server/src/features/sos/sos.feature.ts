export function registerSos(): void {
  return;
}
