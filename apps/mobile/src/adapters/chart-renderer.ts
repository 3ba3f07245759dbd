import type { ChartRenderer } from '../platform/chart-renderer';

export const chartRenderer: ChartRenderer = {};
