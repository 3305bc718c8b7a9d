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

/**
 * Keeps the app's files, and asks the browser not to clear unsent sales when the disk runs low. A
 * new release is fetched in the background, and takes over only when `apply` is called.
 */
export function installForOffline(onUpdate: (apply: () => void) => void): void {
  if (!startsOffline || __DEV__) return;
  const { serviceWorker, storage } = navigator;

  async function register() {
    const registration = await serviceWorker.register('/sw.js');
    function offerUpdate() {
      const { waiting } = registration;
      if (!waiting || !serviceWorker.controller) return;
      // Every tab reloads, since the old release's files are about to go. Carts are saved.
      serviceWorker.addEventListener('controllerchange', () => location.reload());
      onUpdate(() => waiting.postMessage({ type: 'SKIP_WAITING' }));
    }
    offerUpdate();
    registration.addEventListener('updatefound', () =>
      registration.installing?.addEventListener('statechange', offerUpdate),
    );
    // A till's tab stays open for weeks.
    setInterval(() => void registration.update().catch(() => undefined), 60 * 60 * 1000);
  }
  void Promise.allSettled([register(), storage.persist()]);
}
