import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from './styles';

/** Follows the system's light or dark mode, so that no other part has to listen for it. */
export function SystemColors({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
