import { useLingui } from '@lingui/react/macro';
import { formatMoney, type Target } from '@phone-retail/core';
import { View } from 'react-native';
import { makeStyles, Row, sizes, space, Stack, Text, Touchable } from '@/ui';

interface ProgressProps {
  label: string;
  target: Pick<Target, 'amount' | 'reached'>;
  onPress?: () => void;
}

/** A row that shows how far a target is met. */
export function Progress({ label, target, onPress }: ProgressProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const Line = onPress ? Touchable : View;
  // Rounded down, so that 100% is never shown too soon.
  const percent = Math.max(0, Math.floor((target.reached * 100) / target.amount));
  const isMet = percent >= 100;
  const [reached, amount] = [formatMoney(target.reached), formatMoney(target.amount)];

  return (
    <Line onPress={onPress} style={styles.row}>
      <Row>
        <Text numberOfLines={2} style={{ flex: 1 }}>
          {label}
        </Text>
        <Text bold color={isMet ? 'success' : 'text'}>{`${percent}%`}</Text>
      </Row>
      <Stack background="sunken" style={styles.track}>
        <Stack
          grow
          background={isMet ? 'success' : 'accentEdge'}
          style={{ width: `${Math.min(percent, 100)}%` }}
        />
      </Stack>
      <Text variant="secondary" muted>{t`${reached} of a target of ${amount}`}</Text>
    </Line>
  );
}

const useStyles = makeStyles(() => ({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  track: { height: space.sm, overflow: 'hidden', borderRadius: sizes.radius },
}));
