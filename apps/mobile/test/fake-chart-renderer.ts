export function createFakeChartRenderer() {
  return {};
}
