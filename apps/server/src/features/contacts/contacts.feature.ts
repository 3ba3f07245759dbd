export function registerContacts(): void {
  return;
}
