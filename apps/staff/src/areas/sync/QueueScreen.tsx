import { useLingui } from '@lingui/react/macro';
import {
  describeProblem,
  till,
  useDateTime,
  useOnline,
  useOutage,
  useSyncedAt,
  useUnsent,
} from '@/data';
import { Badge, Banner, Button, EmptyState, KeyValue, Screen, Section, useAction } from '@/ui';
import { OfflineStartNotice } from './Notices';
import { QueueRow } from './QueueRow';

export function QueueScreen() {
  const { t } = useLingui();
  const online = useOnline();
  const outage = useOutage();
  const unsent = useUnsent();
  const syncedAt = useSyncedAt();
  const dateTime = useDateTime();
  const { busy, run } = useAction();

  async function syncNow() {
    await till.account.connection.check();
    await till.outbox.send();
    await till.catchUp();
  }

  return (
    <Screen
      title={t`Sync`}
      footer={
        <Button
          variant="primary"
          icon="refresh-cw"
          label={t`Sync now`}
          loading={busy}
          onPress={() => run(syncNow)}
        />
      }
    >
      {outage && <Banner tone="danger" message={describeProblem(outage)} />}
      <Section
        hint={
          online
            ? undefined
            : t`You can go on selling for cash. Sales are sent by themselves when the connection is back.`
        }
      >
        <KeyValue
          label={t`Connection`}
          value={
            <Badge tone={online ? 'success' : 'warning'} label={online ? t`Online` : t`Offline`} />
          }
        />
        <KeyValue label={t`Last synced`} value={syncedAt ? dateTime(syncedAt) : '—'} />
      </Section>
      {unsent.length === 0 ? (
        <EmptyState icon="circle-check" tone="success" title={t`Everything has been sent`} />
      ) : (
        <Section title={t`Kept on this device`}>
          {unsent.map((entry) => (
            <QueueRow key={entry.revision} entry={entry} />
          ))}
        </Section>
      )}
      <OfflineStartNotice />
    </Screen>
  );
}
