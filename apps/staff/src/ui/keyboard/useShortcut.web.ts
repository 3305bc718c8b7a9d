import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { isTopLayer, LayerContext } from './layers';
import type { UseShortcut } from './useShortcut';

const NEVER_TYPED = /^(F\d+|Escape)$/;

function belongsToFocusedControl({ key, target }: KeyboardEvent): boolean {
  if (NEVER_TYPED.test(key) || !(target instanceof Element)) return false;
  if (target.matches('input, textarea')) return true;
  return (key === 'Enter' || key === ' ') && target.matches('button, a');
}

export const useShortcut: UseShortcut = (keys, handler, enabled = true) => {
  const layer = use(LayerContext);
  const screen = use(NavigationContext);
  const isActive = enabled && keys !== undefined;

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // Asked here, so that a change of screen does not redraw every button.
    if (screen && !screen.isFocused()) return;
    if (![keys].flat().includes(event.key) || !isTopLayer(layer)) return;
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
    if (event.defaultPrevented || belongsToFocusedControl(event)) return;
    event.preventDefault();
    if (!event.repeat) handler(event.key);
  });

  useEffect(() => {
    if (!isActive) return;
    // Captured, since react-native-web's text fields stop keys from bubbling.
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isActive]);
};
