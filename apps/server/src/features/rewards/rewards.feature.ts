export function registerRewards(): void {
  return;
}
