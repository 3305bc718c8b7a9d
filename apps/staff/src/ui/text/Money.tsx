import { formatMoney, type Fen } from '@phone-retail/core';
import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  fen: Fen;
  /** A price that no longer holds. */
  struck?: boolean;
}

export function Money({ fen, struck, style, ...props }: MoneyProps) {
  return (
    <Text {...props} style={[struck && { textDecorationLine: 'line-through' }, style]}>
      {formatMoney(fen)}
    </Text>
  );
}
