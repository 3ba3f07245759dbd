// The package's root module also imports Skia, which the app does not include.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { ChartRenderer } from '../platform/chart-renderer';

export const chartRenderer: ChartRenderer = { SvgChart, SVGRenderer };
