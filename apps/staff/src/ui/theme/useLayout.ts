import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoints } from './theme';

export type Layout = 'phone' | 'tablet' | 'desktop';

function currentLayout(): Layout {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Renders again only when a breakpoint is crossed, not on every pixel of a resize. */
export const useLayout = (): Layout => useSyncExternalStore(subscribe, currentLayout);
