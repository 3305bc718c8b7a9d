import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useIsLoaded, useOnline, useOutage, useUnsent } from '@/data';
import { Badge, Icon, sizes, Touchable } from '@/ui';

/** The one place that says whether the till is online and how much it has not sent. */
export function SyncBadge() {
  const { t } = useLingui();
  const online = useOnline();
  const outage = useOutage();
  const unsent = useUnsent().length;
  const isLoaded = useIsLoaded('stock');

  const outages = { unavailable: t`Server fault`, disk_full: t`Server disk full` };
  const news = [
    !online && (outage ? outages[outage] : t`Offline`),
    unsent > 0 && t`${unsent} not synced`,
    online && !isLoaded && t`Syncing`,
  ];
  const label = news.filter(Boolean).join(' · ');
  return (
    <Touchable
      role="button"
      aria-label={label || t`Online`}
      onPress={() => router.navigate('/queue')}
      style={{
        minWidth: sizes.target,
        minHeight: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {label ? (
        <Badge tone="warning" icon={online ? 'cloud-upload' : 'wifi-off'} label={label} />
      ) : (
        <Icon name="wifi" color="textMuted" />
      )}
    </Touchable>
  );
}
