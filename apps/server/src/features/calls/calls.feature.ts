export function registerCalls(): void {
  return;
}
