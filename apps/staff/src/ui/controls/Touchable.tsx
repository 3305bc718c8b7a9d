import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../theme/styles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** The current row or place, on an amber tint. */
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A flat area that darkens under a finger or pointer: the base of rows, tabs and toggles. */
export function Touchable({
  role = 'button',
  onPress,
  highlighted,
  style,
  ...props
}: TouchableProps) {
  const colors = useColors();

  // react-native-web presses on Space only for buttons.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || event.target !== event.currentTarget || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        hovered && { backgroundColor: colors.sunken },
        highlighted && { backgroundColor: colors.accentSoft },
        pressed && { backgroundColor: colors.line },
        props.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
