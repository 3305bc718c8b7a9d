import { useLingui } from '@lingui/react/macro';
import { percentChange, periodBefore, type Figures, type ReportScope } from '@phone-retail/core';
import { View } from 'react-native';
import { Chrome, makeStyles, Row, sizes, space, Stack, Text, Touchable, useLayout } from '@/ui';
import { openOrders } from '../navigation';
import { useMeasures, type Measure } from './measures';
import { describePeriod } from './names';

export interface Comparison {
  totals: Figures;
  before: Figures;
}

/** "+12%". Empty where there is nothing to compare with. */
export function describeChange({ of }: Measure, { totals, before }: Comparison): string {
  const percent = percentChange(of(before), of(totals));
  return percent === null ? '' : `${percent > 0 ? '+' : ''}${percent}%`;
}

function Change({ measure, figures }: { measure: Measure; figures: Comparison }) {
  const rise = measure.of(figures.totals) - measure.of(figures.before);
  const isGood = measure.isOutgoing ? rise < 0 : rise > 0;
  return (
    <Text variant="label" color={isGood ? 'success' : 'textMuted'}>
      {describeChange(measure, figures)}
    </Text>
  );
}

/** Each figure opens the orders behind it. */
export function Totals({ scope, figures }: { scope: ReportScope; figures: Comparison }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { net, others } = useMeasures();
  const width = useLayout() === 'phone' ? '50%' : '25%';
  const open = ({ label, only }: Measure) => openOrders(label, { ...scope, only });
  const [earlier, amount] = [describePeriod(periodBefore(scope)), net.format(figures.before.net)];

  return (
    <View style={styles.panel}>
      <Chrome>
        <Touchable onPress={() => open(net)} style={{ padding: space.lg }}>
          <Row>
            <Text variant="secondary" muted>
              {net.label}
            </Text>
            <Change measure={net} figures={figures} />
          </Row>
          <Text variant="display" color="accent" numberOfLines={1} adjustsFontSizeToFit>
            {net.format(figures.totals.net)}
          </Text>
          <Text variant="label" muted>
            {describePeriod(scope)}
          </Text>
          <Text variant="label" muted>{t`Against ${amount} in ${earlier}`}</Text>
        </Touchable>
      </Chrome>
      <View style={styles.grid}>
        {others.map((measure) => (
          <Touchable
            key={measure.label}
            onPress={() => open(measure)}
            style={[styles.cell, { width }]}
          >
            <Stack gap="none">
              <Row justify="space-between">
                <Text variant="label" muted>
                  {measure.label}
                </Text>
                <Change measure={measure} figures={figures} />
              </Row>
              <Text variant="heading">{measure.format(measure.of(figures.totals))}</Text>
            </Stack>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  // The last column's and row's lines fall under the panel's own.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1, marginBottom: -1 },
  cell: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderColor: colors.line,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
}));
