import { useLingui } from '@lingui/react/macro';
import { api, holdsMoney, type Order, type Payment } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { CustomerLink } from '@/areas/customers';
import { OrderInvoices } from '@/areas/invoices';
import { useMethodNames } from '@/areas/payments';
import { RefundBadge } from '@/areas/returns';
import { OrderSubsidies } from '@/areas/subsidies';
import { useApi, useDateTime, useNames } from '@/data';
import { Badge, KeyValue, ListRow, Loaded, Money, Screen, Section } from '@/ui';
import { Bill } from './Bill';
import { Corrections } from './Corrections';
import { OrderActions } from './OrderActions';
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
      footer={
        data &&
        (data.status !== 'void' || holdsMoney(data.payments)) && <OrderActions order={data} />
      }
    >
      <Loaded query={query}>
        {(order) => (
          <>
            <Bill bill={order} />
            {order.payments.length > 0 && <Payments payments={order.payments} />}
            <OrderSubsidies order={order} />
            <Refunds orderId={order.id} />
            {order.paidAt && <OrderInvoices order={order} />}
            <Particulars order={order} />
            {order.paidAt && <Corrections orderId={order.id} />}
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
      {payments.map(({ id, method, amount, status, at, providerRef, reference }) => (
        <ListRow
          key={id}
          title={names[method]}
          subtitle={providerRef ?? reference ?? dateTime(at)}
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

function Refunds({ orderId }: { orderId: string }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const refunds = useApi(api.listRefunds, { orderId, limit: 200 }).data?.items ?? [];
  if (refunds.length === 0) return null;
  return (
    <Section title={t`Refunds`}>
      {refunds.map((refund) => (
        <ListRow
          key={refund.id}
          title={refund.reason || t`Refund`}
          subtitle={dateTime(refund.createdAt)}
          trailing={
            <>
              <Money bold fen={-refund.amount} />
              <RefundBadge refund={refund} />
            </>
          }
          onPress={() => router.push(`/refunds/${refund.id}`)}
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
      {order.customerId && <CustomerLink customerId={order.customerId} />}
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
