import type { ReactNode } from 'react';
import { useHasGun } from './gun-listeners';
import { GunField } from './GunField';

/**
 * Hears a scanner gun. Of all listeners, only the latest enabled on the focused screen does.
 * Render what it returns: a phone hands keys to a focused field alone, and that is the field.
 */
export function useScannerGun(
  onCode: (code: string) => void,
  { enabled = true }: { enabled?: boolean } = {},
): ReactNode {
  return useHasGun(enabled) ? <GunField onCode={onCode} /> : null;
}
