import { useLingui } from '@lingui/react/macro';
import { api, holdsMoney, isOpen, type Order, type Payment } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMethodNames } from '@/areas/payments';
import { command, useApi, useCan, useDateTime, useNames, useWorkplace } from '@/data';
import {
  Badge,
  Button,
  confirm,
  goBack,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Row,
  Screen,
  Section,
  useAction,
} from '@/ui';
import { Bill } from './Bill';
import { OrderBadge } from './order-row';

export function OrderScreen() {
  const { t } = useLingui();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useApi(api.getOrder, { orderId });
  const { data } = query;

  return (
    <Screen
      title={t`Order`}
      subtitle={data?.number}
      footer={data && data.status !== 'void' && <OrderActions order={data} />}
    >
      <Loaded query={query}>
        {(order) => (
          <>
            <Bill bill={order} />
            {order.payments.length > 0 && <Payments payments={order.payments} />}
            <Particulars order={order} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Payments({ payments }: { payments: readonly Payment[] }) {
  const { t } = useLingui();
  const names = useMethodNames();
  const dateTime = useDateTime();
  const badges = {
    paid: { tone: 'success', label: t`Paid` },
    pending: { tone: 'warning', label: t`Payment pending` },
    failed: { tone: 'danger', label: t`Not paid` },
    refunded: { tone: 'neutral', label: t`Refunded` },
  } as const;

  return (
    <Section title={t`Payments`}>
      {payments.map(({ id, method, amount, status, at, providerRef }) => (
        <ListRow
          key={id}
          title={names[method]}
          subtitle={providerRef ?? dateTime(at)}
          trailing={
            <>
              <Money bold fen={amount} />
              <Badge {...badges[status]} />
            </>
          }
        />
      ))}
    </Section>
  );
}

function Particulars({ order }: { order: Order }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const storeName = useNames('stores');
  const dateTime = useDateTime();
  return (
    <Section>
      <KeyValue label={t`Status`} value={<OrderBadge order={order} />} />
      <KeyValue label={t`Time`} value={dateTime(order.paidAt ?? order.createdAt)} />
      <KeyValue label={t`Store`} value={storeName(order.storeId)} />
      <KeyValue label={t`Cashier`} value={nameOf(order.staffId)} />
      <KeyValue label={t`Salesperson`} value={nameOf(order.salespersonId)} />
      {order.deviceTime && (
        <KeyValue label={t`Sold offline, by the till's clock`} value={dateTime(order.deviceTime)} />
      )}
      {!!order.note && <KeyValue label={t`Note`} value={order.note} />}
    </Section>
  );
}

function OrderActions({ order }: { order: Order }) {
  const { t } = useLingui();
  const { userId, storeId } = useWorkplace();
  const mayChange = useCan('sales.sell') && order.storeId === storeId;
  const { run } = useAction();
  const orderId = order.id;

  async function remove() {
    if (!(await confirm({ title: t`Delete this draft?`, confirmLabel: t`Delete`, danger: true })))
      return;
    await command(api.deleteDraft, { orderId });
    goBack('/orders');
  }
  async function makeVoid() {
    if (await confirm({ title: t`Void this order?`, confirmLabel: t`Void`, danger: true }))
      await command(api.voidOrder, { orderId });
  }

  if (!isOpen(order.status)) {
    return (
      <Button
        variant="primary"
        icon="printer"
        label={t`Print receipt`}
        onPress={() => router.push(`/receipt/${orderId}`)}
      />
    );
  }
  const isOwnDraft = order.status === 'draft' && order.staffId === userId;
  return (
    <Row>
      <Button
        variant="danger"
        label={isOwnDraft ? t`Delete` : t`Void`}
        disabled={!mayChange || holdsMoney(order.payments)}
        onPress={() => run(isOwnDraft ? remove : makeVoid)}
      />
      <Button
        grow
        variant="primary"
        label={t`Continue this order`}
        disabled={!mayChange}
        onPress={() => router.dismissTo(`/sell?orderId=${orderId}`)}
      />
    </Row>
  );
}
