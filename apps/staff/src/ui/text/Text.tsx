import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../theme/styles';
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
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        typography[variant],
        { fontFamily, fontVariant: ['tabular-nums'], color: colors[color], textAlign: align },
        bold && { fontWeight: '600' },
        style,
      ]}
    />
  );
}
