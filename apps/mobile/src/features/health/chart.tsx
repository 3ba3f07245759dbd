// Each of these modules registers one part. Metro keeps unused exports, so `echarts/charts` would bundle every chart.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';
import { init as createChart, use as registerExtension, type ECharts } from 'echarts/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePlatformServices } from '../../platform/platform-services';
import type { ChartOption } from './chart-options';

/** Draws shapes only. Its parent supplies the labels, which then follow the text size and reach screen readers. */
export function Chart({ option, height }: { option: ChartOption; height: number }): ReactNode {
  const { SvgChart, SVGRenderer } = usePlatformServices().chartRenderer;
  const elementRef = useRef<HTMLElement>(null);
  const chartRef = useRef<ECharts>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0 || !elementRef.current) return;
    registerExtension(SVGRenderer);
    const chart = createChart(elementRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => {
      chartRef.current = null;
      chart.dispose();
    };
  }, [SVGRenderer, width, height]);

  // A new `width` or `height` creates a new chart, which needs `option` again.
  useEffect(() => {
    // An animation would render the whole SVG tree on the JavaScript thread in every frame.
    chartRef.current?.setOption({ ...option, animation: false }, { notMerge: true });
  }, [option, width, height]);

  return (
    <View
      aria-hidden
      testID="chart"
      style={{ height, pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <SvgChart ref={elementRef} handleGesture={false} />
    </View>
  );
}
