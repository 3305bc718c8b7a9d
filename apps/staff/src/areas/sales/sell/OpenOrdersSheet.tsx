import { useLingui } from '@lingui/react/macro';
import type { Order } from '@phone-retail/core';
import { useOnline, useUnsent, useWorkplace } from '@/data';
import { Badge, EmptyState, ListRow, Section, Sheet, useAction } from '@/ui';
import { useOrderRow } from '../orders/order-row';
import { useCounter } from '../useCounter';

/** Parked orders, and those left waiting for approval or payment. */
export function OpenOrdersSheet({
  orders,
  onClose,
}: {
  orders: readonly Order[];
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const counter = useCounter();
  const rowOf = useOrderRow();
  const { run } = useAction();
  const online = useOnline();

  const unsent = useUnsent().filter(({ payload }) => payload.storeId === storeId);
  const drafts = unsent.flatMap(({ kind, payload }) => (kind === 'draft' ? payload : []));
  const onServer = orders.filter(
    ({ id }) => online && !unsent.some(({ payload }) => payload.id === id),
  );
  const resume = (orderId: string) => () => run(() => counter.resume(orderId).then(onClose));

  return (
    <Sheet open title={t`Resume an order`} onClose={onClose}>
      {drafts.length + onServer.length === 0 ? (
        <EmptyState
          icon="pause"
          title={t`No parked orders`}
          message={
            online ? undefined : t`Orders parked while online show when the connection is back.`
          }
        />
      ) : (
        <Section>
          {drafts.map(({ id, number, note }) => (
            <ListRow
              key={id}
              title={number}
              subtitle={note || undefined}
              trailing={<Badge tone="warning" label={t`Not synced`} />}
              onPress={resume(id)}
            />
          ))}
          {onServer.map((order) => (
            <ListRow key={order.id} {...rowOf(order)} onPress={resume(order.id)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
