import { useLingui } from '@lingui/react/macro';
import { sum } from '@phone-retail/core';
import { router } from 'expo-router';
import {
  describeProblem,
  moneyOf,
  till,
  useDateTime,
  useNames,
  useWorkplace,
  type Entry,
} from '@/data';
import { Badge, confirm, IconButton, ListRow, Money, Text, useAction } from '@/ui';

/** What an entry is called, what kind it is unless it is money, and where it can be seen. */
function useDescription({ kind, payload }: Entry): { title: string; badge?: string; href: string } {
  const { t } = useLingui();
  const { cache } = useWorkplace();
  switch (kind) {
    case 'sale':
      return { title: payload.number, href: `/receipt/${payload.id}` };
    case 'payment':
      return { title: payload.number, href: `/orders/${payload.id}` };
    case 'draft':
      return { title: payload.number, badge: t`Parked`, href: `/sell?orderId=${payload.id}` };
    case 'customer':
      return { title: payload.name, badge: t`New customer`, href: '/customers' };
    case 'count':
      return {
        title: payload.number,
        badge: t`Stocktake`,
        href: `/stocktakes/${payload.stocktakeId}`,
      };
    case 'task': {
      const title = cache.of('tasks').get(payload.taskId)?.title ?? t`Task`;
      return { title, badge: t`Task update`, href: `/tasks/${payload.taskId}` };
    }
  }
}

export function QueueRow({ entry }: { entry: Entry }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const { title, badge, href } = useDescription(entry);
  const { authorId, deviceTime } = entry.payload;
  const discard = entry.kind === 'task' && entry.refusal && <Discard entry={entry} />;

  // Another store's sales on a shared device are counted here, but not shown.
  if (entry.payload.storeId !== storeId)
    return <ListRow title={badge ?? title} subtitle={t`From another store`} action={discard} />;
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
        badge ? (
          <Badge label={badge} />
        ) : (
          <Money bold fen={sum(moneyOf(entry).map(({ amount }) => amount))} />
        )
      }
      action={discard}
      onPress={() => router.navigate(href)}
    />
  );
}

function Discard({ entry }: { entry: Entry & { kind: 'task' } }) {
  const { t } = useLingui();
  const { run } = useAction();
  async function discard() {
    if (
      await confirm({ title: t`Delete this update unsent?`, confirmLabel: t`Delete`, danger: true })
    ) {
      await till.outbox.discard(entry);
    }
  }
  return <IconButton icon="trash" label={t`Delete`} onPress={() => run(discard)} />;
}
