import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

type ListName = 'enabled' | 'focused';

/** Newest first. Two lists, so that coming back to a screen keeps its listeners' order. */
const useListeners = create<Record<ListName, string[]>>(() => ({ enabled: [], focused: [] }));

function useMembership(list: ListName, id: string, isMember: boolean) {
  useLayoutEffect(() => {
    if (!isMember) return;
    useListeners.setState((lists) => ({ [list]: [id, ...lists[list]] }));
    return () =>
      useListeners.setState((lists) => ({ [list]: lists[list].filter((other) => other !== id) }));
  }, [list, id, isMember]);
}

/** Whether this is the one listener that hears the gun: the latest enabled on the focused screen. */
export function useHasGun(isEnabled: boolean): boolean {
  const id = useId();
  useMembership('enabled', id, isEnabled);
  useMembership('focused', id, useIsFocused());
  return useListeners(
    ({ enabled, focused }) => enabled.find((other) => focused.includes(other)) === id,
  );
}
