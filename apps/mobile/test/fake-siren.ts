export function createFakeSiren() {
  return {};
}
