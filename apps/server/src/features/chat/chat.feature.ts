export function registerChat(): void {
  return;
}
