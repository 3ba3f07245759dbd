export function useNotifications(): void {
  return;
}
