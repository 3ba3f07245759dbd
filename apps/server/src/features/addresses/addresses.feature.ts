export function registerAddresses(): void {
  return;
}
