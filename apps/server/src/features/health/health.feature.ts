export function registerHealth(): void {
  return;
}
