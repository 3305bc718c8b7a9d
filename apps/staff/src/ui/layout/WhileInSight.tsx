import { Activity, createContext, use, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** True inside a part of the screen that is kept but takes no room. */
export const CollapsedContext = createContext(false);

/**
 * Pauses its content while that takes no room, as a browser's covered screens do. A FlashList
 * would measure its rows as empty there, and freeze the app by drawing every one of them.
 */
export function WhileInSight({ children }: PropsWithChildren) {
  const isCovered = !useIsScreenFocused() && Platform.OS === 'web';
  const isCollapsed = use(CollapsedContext);
  return <Activity mode={isCovered || isCollapsed ? 'hidden' : 'visible'}>{children}</Activity>;
}
