import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { parseNumber } from '../fields/parseNumber';
import { Row } from '../layout/Stack';
import { makeStyles } from '../theme/styles';
import { fontFamily, sizes, typography } from '../theme/theme';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ label, value, onChange, min = 1, max = 9999 }: StepperProps) {
  const { t } = useLingui();
  const styles = useStyles();
  // Lets the field be empty, or under the minimum, on the way to a number.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change(next: number) {
    setUnfinished(null);
    onChange(Math.min(next, max));
  }

  function type(text: string) {
    const typed = parseNumber(text, 0);
    if (typed !== null && typed >= min && typed > 0) change(typed);
    else if (typed !== null || text === '') setUnfinished(text);
  }

  function finish() {
    // Zero often removes the line, so it counts only once typing is over.
    if (unfinished !== null && parseNumber(unfinished, 0) === min) change(min);
    else setUnfinished(null);
  }

  return (
    <Row gap="none">
      <IconButton
        variant="secondary"
        icon="minus"
        label={t`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={unfinished ?? String(value)}
        onChangeText={type}
        onBlur={finish}
        style={styles.number}
      />
      <IconButton
        variant="secondary"
        icon="plus"
        label={t`Increase ${label}`}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  number: {
    width: sizes.key,
    height: sizes.target,
    padding: 0,
    textAlign: 'center',
    fontFamily,
    fontSize: typography.heading.fontSize,
    fontWeight: '600',
    color: colors.text,
  },
}));
