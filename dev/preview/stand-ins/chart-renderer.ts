import type { ChartRenderer } from '@family-safety/mobile/src/platform/chart-renderer';

export const chartRenderer: ChartRenderer = {};
