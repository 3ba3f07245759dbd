export function registerArrivals(): void {
  return;
}
