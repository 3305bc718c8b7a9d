import { use, useRef, useState } from 'react';
import { ErrorWording } from '../forms/ErrorWording';
import { toast } from '../overlays/toast';

/** Runs what a button does, one press at a time. A failure is toasted unless `onError` takes it. */
export function useAction(onError: (message: string) => void = toast.error) {
  const wordError = use(ErrorWording);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(task: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void task()
      .catch((error: unknown) => onError(wordError(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return { busy, run };
}
