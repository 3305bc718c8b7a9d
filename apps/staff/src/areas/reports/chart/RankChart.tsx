import { View } from 'react-native';
import { makeStyles, sizes, space, Text, Touchable } from '@/ui';
import { Plot } from './Plot';
import { rangeOf, type Point } from './scale';

interface RankChartProps {
  label: string;
  points: readonly Point[];
  format: (value: number) => string;
}

/** Bars lie on their side, which leaves room for names. */
export function RankChart({ label, points, format }: RankChartProps) {
  const styles = useStyles();
  const values = points.map(({ value }) => value);
  return (
    <View role="group" aria-label={label}>
      {points.map(({ label: name, value, onPress }, index) => {
        const Line = onPress ? Touchable : View;
        return (
          <Line key={index} onPress={onPress} style={styles.line}>
            <Text variant="label" numberOfLines={2} align="right" style={styles.name}>
              {name}
            </Text>
            <Text variant="label" muted numberOfLines={1} style={styles.value}>
              {format(value)}
            </Text>
          </Line>
        );
      })}
      <View style={styles.plot}>
        <Plot horizontal values={values} range={rangeOf(values)} />
      </View>
    </View>
  );
}

const NAME_WIDTH = '32%';
const VALUE_WIDTH = 68;

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.target - space.xs,
  },
  name: { width: NAME_WIDTH, paddingRight: space.sm },
  value: { width: VALUE_WIDTH, textAlign: 'right' },
  plot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: NAME_WIDTH,
    right: VALUE_WIDTH,
    pointerEvents: 'none',
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
}));
