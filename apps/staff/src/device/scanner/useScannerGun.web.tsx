import { useLayoutEffect, type ReactNode } from 'react';
import { listenForGun } from './gun-capture';
import { useHasGun } from './gun-listeners';
import { useLatest } from './useLatest';

/** A browser shows us every key, whatever has the focus, so there is no field to render. */
export function useScannerGun(
  onCode: (code: string) => void,
  { enabled = true }: { enabled?: boolean } = {},
): ReactNode {
  const hasGun = useHasGun(enabled);
  const latest = useLatest(onCode);

  useLayoutEffect(() => {
    if (hasGun) return listenForGun((code) => latest.current(code));
  }, [hasGun, latest]);

  return null;
}
