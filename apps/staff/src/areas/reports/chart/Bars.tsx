import { Bar, CartesianChart, HorizontalBar } from 'victory-native';
import { thicknessIn, type BarsProps } from './scale';

const UNSEEN = { lineWidth: 0 };

export function Bars({ values, range, width, height, color, horizontal }: BarsProps) {
  const slot = (horizontal ? height : width) / values.length;
  const look = { color, barWidth: thicknessIn(slot) };
  const chart = {
    data: values.map((value, index) => ({ index, value })),
    xKey: 'index' as const,
    yKeys: ['value' as const],
    explicitSize: { width, height },
    xAxis: UNSEEN,
    yAxis: [UNSEEN],
    frame: UNSEEN,
  };
  const slots: [number, number] = [-0.5, values.length - 0.5];

  return horizontal ? (
    <CartesianChart
      {...chart}
      orientation="horizontal"
      domain={{ x: range }}
      viewport={{ y: slots }}
    >
      {({ points, chartBounds }) => (
        <HorizontalBar points={points.value} chartBounds={chartBounds} {...look} />
      )}
    </CartesianChart>
  ) : (
    <CartesianChart {...chart} domain={{ x: slots, y: range }}>
      {({ points, chartBounds }) => (
        <Bar points={points.value} chartBounds={chartBounds} {...look} />
      )}
    </CartesianChart>
  );
}
