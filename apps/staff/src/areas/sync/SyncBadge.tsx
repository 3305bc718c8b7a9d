import { useLingui } from '@lingui/react/macro';
import { COLLECTION_NAMES } from '@phone-retail/core';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useOnline, useOutage, useUnsent, useWorkplace } from '@/data';
import { Badge, Icon, sizes, Touchable } from '@/ui';

/** The one place that says whether the till is online and how much it has not sent. */
export function SyncBadge() {
  const { t } = useLingui();
  const online = useOnline();
  const outage = useOutage();
  const unsent = useUnsent().length;
  const { cache } = useWorkplace();
  const isLoaded = useStore(cache.state, ({ complete }) =>
    COLLECTION_NAMES.every((name) => complete.includes(name)),
  );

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
