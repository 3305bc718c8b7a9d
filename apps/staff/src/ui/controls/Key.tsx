import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/styles';
import { sizes } from '../theme/theme';

export type KeyVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

interface KeyProps extends Omit<PressableProps, 'style' | 'children'> {
  variant?: KeyVariant;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A till's key, whose darker lower edge flattens while it is pressed. */
export function Key({ variant = 'secondary', style, ...props }: KeyProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }) => [
        styles.key,
        styles[variant],
        style,
        (hovered || pressed) && styles[`${variant}Touched`],
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  key: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderBottomWidth: 1 + sizes.keyEdge,
    outlineOffset: 1,
  },
  pressed: {
    borderBottomWidth: 1,
    borderTopWidth: 1 + sizes.keyEdge,
    borderTopColor: 'transparent',
  },
  primary: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    borderBottomColor: colors.accentEdge,
  },
  primaryTouched: { borderColor: colors.accentEdge },
  secondary: { backgroundColor: colors.surface, borderColor: colors.lineStrong },
  secondaryTouched: { backgroundColor: colors.sunken },
  quiet: { borderColor: 'transparent', borderBottomWidth: 1 },
  quietTouched: { backgroundColor: colors.sunken },
  danger: { backgroundColor: colors.surface, borderColor: colors.danger },
  dangerTouched: { backgroundColor: colors.dangerSoft },
}));
