import { DAY } from '@ca/core/clock';
import { toDate } from '@ca/core/dates';
import type { TrendPoint } from '@ca/core/fitness/history';
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { format } from 'date-fns/format';
import { init, use as install } from 'echarts/core';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/grid';
import { useEffect, useRef } from 'react';
import { font } from '../../../ui/fonts';
import { type Theme, useTheme } from '../../../ui/theme';

install([SVGRenderer]);

const MOST_LABELLED = 8;
const HALF_A_YEAR = 183 * DAY;

function optionFor(points: readonly TrendPoint[], theme: Theme) {
  const times = points.map(({ date }) => toDate(date).getTime());
  const pattern = (times.at(-1) ?? 0) - (times[0] ?? 0) > HALF_A_YEAR ? 'MMM yyyy' : 'd MMM';
  const text = { color: theme.muted, fontFamily: font.regular, fontSize: 12 };
  return {
    animation: false,
    grid: { left: 28, right: 28, top: 24, bottom: 26, outerBoundsMode: 'none' },
    xAxis: {
      type: 'time',
      min: 'dataMin',
      max: 'dataMax',
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...text,
        customValues: times,
        hideOverlap: true,
        formatter: (time: number) => format(time, pattern),
      },
    },
    yAxis: {
      scale: true,
      splitNumber: 2,
      minInterval: 1,
      axisLabel: { ...text, show: points.length > MOST_LABELLED, margin: 4 },
      splitLine: { lineStyle: { color: theme.line } },
    },
    series: {
      type: 'line',
      silent: true,
      data: points.map((point, index) => [times[index], point.points]),
      color: theme.accent,
      symbol: 'circle',
      symbolSize: 9,
      lineStyle: { width: 2.5 },
      label: { ...text, color: theme.text, show: points.length <= MOST_LABELLED },
    },
  };
}

/** ECharts is large, so this module is only ever loaded with `import()`. */
export function TrendChart({
  points,
  width,
  height,
}: {
  points: readonly TrendPoint[];
  width: number;
  height: number;
}) {
  const host = useRef<HTMLElement>(null);
  const theme = useTheme();
  useEffect(() => {
    const chart = init(host.current, null, { renderer: 'svg', width, height });
    chart.setOption(optionFor(points, theme));
    return () => chart.dispose();
  }, [points, theme, width, height]);
  return <SvgChart ref={host} handleGesture={false} />;
}
