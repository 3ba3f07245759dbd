export function createFakeLocalDatabase() {
  return {};
}
