export function useOutboxDelivery(): void {
  return;
}
