const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** npm passes on a Ctrl-C that the terminal has also sent, so one press can arrive twice. */
const SAME_PRESS_MS = 1000;

/** Resolves when the operator asks this process to end. A second Ctrl-C ends it at once. */
export function stopRequested(): Promise<void> {
  return new Promise<void>((resolve) => {
    for (const signal of SIGNALS) process.on(signal, () => resolve());
    if (process.env.npm_lifecycle_event) onParentGone(resolve);
  }).then(() => {
    setTimeout(() => process.once('SIGINT', () => process.exit(130)), SAME_PRESS_MS).unref();
  });
}

/** Ending npm ends only the shell that it runs us in, and no signal gets through to here. */
function onParentGone(notify: () => void): void {
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) notify();
  }, 500).unref();
}
