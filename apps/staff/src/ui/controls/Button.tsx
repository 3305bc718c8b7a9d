import { ActivityIndicator, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useShortcut } from '../keyboard/useShortcut';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles, useColors } from '../theme/styles';
import { sizes, space, type ColorName } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { Key, type KeyVariant } from './Key';

const INKS: Record<KeyVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accentText',
  danger: 'danger',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the amber key: one on each screen. */
  variant?: KeyVariant;
  size?: 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Looks unavailable but still answers, so that a press can say what is missing. */
  dimmed?: boolean;
  /** A key such as `F9` that presses the button, printed on it on a computer. */
  shortcut?: string;
  /** Shares a Row's width with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  size = variant === 'primary' ? 'large' : 'regular',
  icon,
  loading,
  disabled,
  dimmed,
  shortcut,
  grow,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const printsShortcut = useLayout() === 'desktop' && Platform.OS === 'web' && !!shortcut;
  const isGrey = dimmed || disabled;
  const ink = isGrey ? 'textMuted' : INKS[variant];
  useShortcut(shortcut, () => onPress(), !disabled && !loading);

  return (
    <Key
      variant={isGrey && variant !== 'quiet' ? 'secondary' : variant}
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={() => !loading && onPress()}
      style={[
        styles.button,
        size === 'large' && styles.large,
        isGrey && variant !== 'quiet' && styles.grey,
        disabled && styles.disabled,
        grow && styles.grow,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        bold
        align="center"
        color={ink}
        style={styles.label}
      >
        {label}
      </Text>
      {printsShortcut && (
        <Text
          aria-hidden
          variant="label"
          color={ink}
          style={[styles.shortcut, { borderColor: colors[ink] }]}
        >
          {shortcut}
        </Text>
      )}
    </Key>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  large: { minHeight: sizes.key, paddingHorizontal: space.lg },
  grey: { backgroundColor: colors.sunken, borderColor: colors.line },
  disabled: { opacity: 0.6 },
  grow: { flex: 1 },
  label: { flexShrink: 1, userSelect: 'none' },
  shortcut: { borderWidth: 1, borderRadius: sizes.radius, paddingHorizontal: space.xs },
}));
