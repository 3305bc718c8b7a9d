import { Icon, type IconName } from '../text/Icon';
import type { ColorName } from '../theme/theme';
import { Key } from './Key';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  variant?: 'quiet' | 'secondary' | 'primary';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'quiet',
  color = variant === 'primary' ? 'onAccent' : 'text',
  disabled,
}: IconButtonProps) {
  return (
    <Key
      variant={variant}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={disabled && { opacity: 0.4 }}
    >
      <Icon name={icon} size={22} color={color} />
    </Key>
  );
}
