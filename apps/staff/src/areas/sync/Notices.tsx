import { useLingui } from '@lingui/react/macro';
import { useDateTime, useIsLoaded, useOnline, useSyncedAt } from '@/data';
import { startsOffline } from '@/device/host';
import { Banner } from '@/ui';

/** Above a lookup that is answering from the cache alone. */
export function CacheAgeNotice() {
  const { t } = useLingui();
  const syncedAt = useSyncedAt();
  const isLoaded = useIsLoaded('stock');
  const time = useDateTime()(syncedAt ?? new Date(0).toISOString());
  if (useOnline()) return null;
  const message =
    syncedAt && isLoaded
      ? t`Offline. Showing data as of ${time}.`
      : t`Catalogue incomplete. Connect to finish loading it.`;
  return <Banner tone="warning" icon="wifi-off" message={message} />;
}

export function OfflineStartNotice() {
  const { t } = useLingui();
  if (startsOffline) return null;
  return (
    <Banner
      tone="warning"
      icon="lock"
      title={t`This address is not HTTPS`}
      message={t`The camera will not work, and the app cannot be opened or reloaded without a network. Ask the owner to set up HTTPS.`}
    />
  );
}
