import { useLingui } from '@lingui/react/macro';
import { sum } from '@phone-retail/core';
import { router } from 'expo-router';
import {
  describeProblem,
  moneyOf,
  till,
  useDateTime,
  useNames,
  useOnline,
  useOutage,
  useSyncedAt,
  useUnsent,
  useWorkplace,
  type Entry,
} from '@/data';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  KeyValue,
  ListRow,
  Money,
  Screen,
  Section,
  Text,
  useAction,
} from '@/ui';
import { OfflineStartNotice } from './Notices';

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

function placeOf({ kind, payload }: Entry): string {
  switch (kind) {
    case 'sale':
      return `/receipt/${payload.id}`;
    case 'payment':
      return `/orders/${payload.id}`;
    case 'draft':
      return `/sell?orderId=${payload.id}`;
    case 'customer':
      return '/customers';
    case 'count':
      return `/stocktakes/${payload.stocktakeId}`;
  }
}

function QueueRow({ entry }: { entry: Entry }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const { authorId, deviceTime } = entry.payload;
  const title = entry.kind === 'customer' ? entry.payload.name : entry.payload.number;
  const kinds: Partial<Record<Entry['kind'], string>> = {
    draft: t`Parked`,
    count: t`Stocktake`,
    customer: t`New customer`,
  };

  // Another store's sales on a shared device are counted here, but not shown.
  if (entry.payload.storeId !== storeId)
    return <ListRow title={kinds[entry.kind] ?? title} subtitle={t`From another store`} />;
  return (
    <ListRow
      title={title}
      subtitle={
        <>
          <Text variant="secondary" muted>{`${dateTime(deviceTime)} · ${nameOf(authorId)}`}</Text>
          {entry.refusal && (
            <Text variant="secondary" color="danger">
              {describeProblem(entry.refusal)}
            </Text>
          )}
        </>
      }
      trailing={
        moneyOf(entry).length > 0 ? (
          <Money bold fen={sum(moneyOf(entry).map(({ amount }) => amount))} />
        ) : (
          <Badge label={kinds[entry.kind] ?? ''} />
        )
      }
      onPress={() => router.navigate(placeOf(entry))}
    />
  );
}
