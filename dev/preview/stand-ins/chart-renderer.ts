import type { ChartRenderer } from '@family-safety/mobile/src/platform/chart-renderer';
import { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';

/** In a browser, the package's root module draws into the DOM. */
export const chartRenderer: ChartRenderer = { SvgChart, SVGRenderer };
