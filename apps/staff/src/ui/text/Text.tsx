import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, stylesFor } from '../theme/styles';
import { fontFamily, typography, type ColorName, type TextVariant } from '../theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  muted?: boolean;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading. The screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  muted,
  color = muted ? 'textMuted' : 'text',
  bold,
  align,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[variants[variant], inks[color], align && styles[align], bold && styles.bold, style]}
    />
  );
}

const variants = stylesFor(typography, (type) => ({
  ...type,
  fontFamily,
  fontVariant: ['tabular-nums'],
}));
const useInks = makeStyles((colors) => stylesFor(colors, (color) => ({ color })));
const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
