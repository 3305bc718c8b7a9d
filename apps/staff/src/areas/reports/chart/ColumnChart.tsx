import { useLingui } from '@lingui/react/macro';
import { formatMoney } from '@phone-retail/core';
import { StyleSheet, View } from 'react-native';
import { makeStyles, space, Text, Touchable, useLayout } from '@/ui';
import { Plot } from './Plot';
import { shortYuan, ticksFor, type Point } from './scale';

const MOST_LABELS = { phone: 4, tablet: 7, desktop: 12 };
const LABEL = { width: 72, height: 20 };
const AXIS_WIDTH = 48;

interface ColumnChartProps {
  label: string;
  /** Amounts of money, earliest first. */
  points: readonly Point[];
  height?: number;
}

export function ColumnChart({ label, points, height = 180 }: ColumnChartProps) {
  const { i18n } = useLingui();
  const styles = useStyles();
  const values = points.map(({ value }) => value);
  const ticks = ticksFor(values);
  const labelEvery = Math.ceil(points.length / MOST_LABELS[useLayout()]);
  const isLabelled = (index: number) => (points.length - 1 - index) % labelEvery === 0;

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      <View style={{ height }}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.grid]}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.line, tick === 0 && styles.baseline]}>
              <Text variant="label" muted numberOfLines={1} align="right" style={styles.tick}>
                {shortYuan(tick, i18n.locale)}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.slots}>
          {points.map((point, index) => (
            <Touchable
              key={index}
              aria-label={`${point.label} ${formatMoney(point.value)}`}
              onPress={point.onPress}
              style={styles.slot}
            >
              {isLabelled(index) && (
                <Text variant="label" muted numberOfLines={1} align="center" style={styles.label}>
                  {point.label}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
        <Plot values={values} range={[Math.min(...ticks), Math.max(...ticks)]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: {
    paddingLeft: AXIS_WIDTH,
    paddingRight: space.sm,
    paddingTop: space.sm,
    paddingBottom: LABEL.height + space.xs,
  },
  grid: { justifyContent: 'space-between' },
  line: { height: 1, backgroundColor: colors.line },
  baseline: { backgroundColor: colors.lineStrong },
  tick: {
    position: 'absolute',
    top: -LABEL.height / 2,
    left: -AXIS_WIDTH - space.lg,
    width: AXIS_WIDTH + space.sm,
    maxWidth: AXIS_WIDTH + space.sm,
  },
  slots: { flex: 1, flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center' },
  label: {
    position: 'absolute',
    top: '100%',
    marginTop: space.xs,
    width: LABEL.width,
    maxWidth: LABEL.width,
  },
}));
