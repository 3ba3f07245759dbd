import type { ChartRenderer } from '../src/platform/chart-renderer';

/** Draws nothing, so that only the tests that hand in the real renderer have to load it. */
export function createFakeChartRenderer(): ChartRenderer {
  return { SvgChart: () => null, SVGRenderer: () => undefined };
}
