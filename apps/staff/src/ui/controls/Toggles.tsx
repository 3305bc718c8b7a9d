import { View } from 'react-native';
import { Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Without side padding, to line up with the fields of a form. */
  flush?: boolean;
}

export const SwitchRow = (props: ToggleProps) => <ToggleRow role="switch" {...props} />;
export const CheckboxRow = (props: ToggleProps) => <ToggleRow role="checkbox" {...props} />;
export const RadioRow = (props: ToggleProps) => <ToggleRow role="radio" {...props} />;

function ToggleRow({
  role,
  label,
  hint,
  value,
  onChange,
  disabled,
  flush,
}: ToggleProps & { role: 'switch' | 'checkbox' | 'radio' }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, !flush && styles.inset]}
    >
      {role !== 'switch' && (
        <View style={[styles.box, role === 'radio' && styles.round, value && styles.on]}>
          {value && <Icon name="check" size={16} color="onAccent" />}
        </View>
      )}
      <Stack grow gap="none">
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="secondary" muted>
            {hint}
          </Text>
        )}
      </Stack>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.on]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.row,
    paddingVertical: space.sm,
  },
  inset: { paddingHorizontal: space.lg },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: sizes.radius,
    borderColor: colors.lineStrong,
  },
  round: { borderRadius: 12 },
  track: {
    width: 48,
    padding: 2,
    borderWidth: 2,
    borderRadius: sizes.radius,
    borderColor: colors.lineStrong,
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accentEdge },
  thumb: { width: 20, height: 20, borderRadius: 2, backgroundColor: colors.lineStrong },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
}));
