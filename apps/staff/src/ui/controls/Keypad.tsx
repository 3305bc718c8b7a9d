import { useLingui } from '@lingui/react/macro';
import { Platform, View } from 'react-native';
import { useShortcut } from '../keyboard/useShortcut';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes } from '../theme/theme';
import { Key } from './Key';
import { pressKey, type KeypadMode } from './keypad-text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

// A clicked key must not take the focus, or Enter would press it again instead of submitting.
const keepsFocus = Platform.OS === 'web' && {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

interface KeypadProps {
  /** The text so far: yuan for `parseYuan`, or a PIN's digits. */
  value: string;
  onChange: (value: string) => void;
  mode?: KeypadMode;
  maxLength?: number;
  /** Called for Enter on a hardware keyboard. */
  onSubmit?: () => void;
  /** Off where a scanner gun's digits must not land in the amount. */
  hardwareKeys?: boolean;
}

export function Keypad({
  value,
  onChange,
  mode = 'amount',
  maxLength = mode === 'pin' ? 6 : 12,
  onSubmit,
  hardwareKeys = true,
}: KeypadProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const rows = [...DIGIT_ROWS, [mode === 'amount' ? '.' : '', '0', 'Backspace']];
  const names: Record<string, string> = { '.': t`Decimal point`, Backspace: t`Backspace` };

  function press(key: string) {
    const next = pressKey(value, key, mode, maxLength);
    if (next !== value) onChange(next);
  }
  useShortcut(rows.flat().filter(Boolean), press, hardwareKeys);
  useShortcut('Enter', () => onSubmit?.(), hardwareKeys && !!onSubmit);

  return (
    <Stack gap="sm" role="group" aria-label={t`Keypad`} {...keepsFocus}>
      {rows.map((keys, row) => (
        <Row key={row}>
          {keys.map((key) => (
            <View key={key} style={styles.place}>
              {key !== '' && (
                <Key aria-label={names[key] ?? key} onPress={() => press(key)} style={styles.key}>
                  {key === 'Backspace' ? (
                    <Icon name="delete" size={24} />
                  ) : (
                    <Text variant="title" selectable={false}>
                      {key}
                    </Text>
                  )}
                </Key>
              )}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

/** Shows how much of a PIN has been typed, but not what. */
export function PinDots({ typed, length = 6 }: { typed: number; length?: number }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t`${typed} of ${length} digits entered`}
      gap="lg"
      padding="md"
      justify="center"
    >
      {Array.from({ length }, (_, place) => (
        <View key={place} style={[styles.dot, place < typed && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { flex: 1 },
  key: { minHeight: sizes.key },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.lineStrong },
  filled: { backgroundColor: colors.text, borderColor: colors.text },
}));
