export type ChartRenderer = object;
