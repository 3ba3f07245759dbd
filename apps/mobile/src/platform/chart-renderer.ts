import type { SVGChartProps, SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { ComponentType, RefAttributes } from 'react';

/** The view that ECharts draws into, and the ECharts extension that draws into that view. */
export interface ChartRenderer {
  /** Its `ref` is the first argument of ECharts' `init`, which declares that argument as an `HTMLElement`. */
  SvgChart: ComponentType<SVGChartProps & RefAttributes<HTMLElement>>;
  SVGRenderer: typeof SVGRenderer;
}
