export const deviceName = /\(([^;)]{1,40})/.exec(navigator.userAgent)?.[1] ?? 'Browser';

export const ownServerUrl: string | null = location.origin;

// `crypto.randomUUID` is missing on a plain http address; this is not.
export const randomBytes = (count: number): Uint8Array =>
  crypto.getRandomValues(new Uint8Array(count));

export function onWake(wake: () => void): void {
  addEventListener('online', wake);
  addEventListener('offline', wake);
  document.addEventListener('visibilitychange', () => !document.hidden && wake());
}

/** Browsers give a service worker only to HTTPS and localhost. */
export const startsOffline = isSecureContext;

/** Keeps the app's files, and asks the browser not to clear unsent sales when the disk runs low. */
export function installForOffline(): void {
  if (!startsOffline || __DEV__) return;
  void Promise.allSettled([
    navigator.serviceWorker.register('/sw.js'),
    navigator.storage.persist(),
  ]);
}
