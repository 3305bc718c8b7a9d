const QUEUED_INPUT_MS = 30;

/**
 * Gives a function that restarts the wait. It waits in two steps, since after a busy spell an
 * overdue timer can run ahead of keys that are already queued.
 */
export function createIdleTimer(delayMs: number, onIdle: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return () => {
    clearTimeout(timer);
    timer = setTimeout(() => (timer = setTimeout(onIdle, QUEUED_INPUT_MS)), delayMs);
  };
}
