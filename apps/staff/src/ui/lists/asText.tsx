import type { ReactNode } from 'react';
import { Text, type TextProps } from '../text/Text';

/** Lets a slot take plain words as well as elements. */
export function asText(content: ReactNode, props?: TextProps): ReactNode {
  if (content === '') return null;
  return typeof content === 'string' || typeof content === 'number' ? (
    <Text {...props}>{content}</Text>
  ) : (
    content
  );
}
