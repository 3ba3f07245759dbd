import type { BarSeriesOption, PieSeriesOption } from 'echarts/charts';
import type { GridComponentOption, MarkLineComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

export type ChartOption = ComposeOption<
  BarSeriesOption | PieSeriesOption | GridComponentOption | MarkLineComponentOption
>;

/** One part of a stacked bar or of a ring. */
export interface ChartSegment {
  value: number | null;
  color: string;
}

export interface GoalLine {
  value: number;
  color: string;
}

export const BAR_WIDTH = '72%';
export const BAR_RADIUS = 8;

/** Keeps a goal line at the maximum inside the chart. */
const HEADROOM_FACTOR = 1.03;

function sumSegments(segments: ChartSegment[]): number {
  return segments.reduce((sum, { value }) => sum + (value ?? 0), 0);
}

/** Rounds only the outer corners of a stack. */
function calculateCornerRadii(stack: ChartSegment[], segmentIndex: number): number[] {
  const topRadius = sumSegments(stack.slice(segmentIndex + 1)) === 0 ? BAR_RADIUS : 0;
  const bottomRadius = sumSegments(stack.slice(0, segmentIndex)) === 0 ? BAR_RADIUS : 0;
  return [topRadius, topRadius, bottomRadius, bottomRadius];
}

function buildMarkLine({ value, color }: GoalLine): MarkLineComponentOption {
  return { symbol: 'none', label: { show: false }, lineStyle: { color, type: [4, 4] }, data: [{ yAxis: value }] };
}

/** One bar per stack. Every stack lists the same kinds of segment, from the bottom up. */
export function buildBarOption(stacks: ChartSegment[][], goalLine?: GoalLine): ChartOption {
  const maxValue = Math.max(1, goalLine?.value ?? 0, ...stacks.map(sumSegments));
  return {
    grid: { top: 0, right: 0, bottom: 0, left: 0, outerBoundsMode: 'none' },
    xAxis: { type: 'category', show: false, data: stacks.map((_, stackIndex) => stackIndex) },
    yAxis: { type: 'value', show: false, max: maxValue * HEADROOM_FACTOR },
    series: Array.from({ length: stacks[0]?.length ?? 0 }, (_, segmentIndex) => ({
      type: 'bar',
      stack: 'total',
      barWidth: BAR_WIDTH,
      markLine: goalLine && buildMarkLine(goalLine),
      data: stacks.map((stack) => ({
        value: stack[segmentIndex]?.value,
        itemStyle: { color: stack[segmentIndex]?.color, borderRadius: calculateCornerRadii(stack, segmentIndex) },
      })),
    })),
  };
}

/** The segments run clockwise from the top. */
export function buildRingOption(segments: ChartSegment[], emptyColor: string): ChartOption {
  return {
    series: {
      type: 'pie',
      radius: ['72%', '100%'],
      label: { show: false },
      emptyCircleStyle: { color: emptyColor },
      data: segments.flatMap(({ value, color }) => (value ? { value, itemStyle: { color } } : [])),
    },
  };
}
