export function createFakeCallTransport() {
  return {};
}
