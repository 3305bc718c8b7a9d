import { useLingui } from '@lingui/react/macro';
import {
  amountDue,
  api,
  formatMoney,
  isTender,
  sum,
  type Order,
  type Payment,
  type Refund,
} from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { ApproveByPin, RefundSummary } from '@/areas/approvals';
import { useFailureAdvice, useMethodNames } from '@/areas/payments';
import { command, useApi, useDateTime, useNames } from '@/data';
import { Banner, Button, KeyValue, ListRow, Loaded, Screen, Section, useAction } from '@/ui';
import { PayByHand } from './PayByHand';
import { RefundBadge } from './RefundBadge';

export function RefundScreen() {
  const { t } = useLingui();
  const { refundId } = useLocalSearchParams<{ refundId: string }>();
  const query = useApi(api.getRefund, { refundId });
  const { busy, run } = useAction();
  const { status, approvalId, grantedAt, replacement, payouts = [] } = query.data ?? {};
  const newOrder = useApi(
    api.getOrder,
    grantedAt && replacement ? { orderId: replacement.orderId } : null,
  ).data;

  function mainAction() {
    if (status === 'awaiting_approval' && approvalId)
      return <ApproveByPin approvalId={approvalId} type="refund" />;
    const refused = payouts.filter((payout) => payout.status === 'failed');
    if (refused.length > 0) {
      return (
        <>
          <PayByHand
            onSubmit={(how) => command(api.payRefundByHand, { ...how, refundId })}
            amount={sum(refused.map(({ amount }) => amount))}
          />
          <Button
            variant="primary"
            size="large"
            label={t`Retry the refund`}
            loading={busy}
            onPress={() => run(() => command(api.retryRefund, { refundId }))}
          />
        </>
      );
    }
    return newOrder && newOrder.status !== 'void' && <NewOrderKey order={newOrder} />;
  }
  return (
    <Screen
      title={replacement ? t`Exchange` : t`Refund`}
      subtitle={query.data?.orderNumber}
      footer={mainAction()}
    >
      <Loaded query={query}>{(refund) => <RefundDetail refund={refund} />}</Loaded>
    </Screen>
  );
}

function NewOrderKey({ order }: { order: Order }) {
  const { t } = useLingui();
  const due = formatMoney(amountDue(order));
  const key = order.paidAt
    ? { label: t`Print receipt`, onPress: () => router.push(`/receipt/${order.id}`) }
    : {
        label: t`Take the ${due} due`,
        onPress: () => router.dismissTo(`/sell?orderId=${order.id}`),
      };
  return <Button variant="primary" size="large" {...key} />;
}

function RefundDetail({ refund }: { refund: Refund }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const { orderId, replacement } = refund;
  return (
    <>
      {refund.status === 'awaiting_approval' && (
        <Banner
          tone="warning"
          icon="stamp"
          message={t`Give no money back until it is approved. The result shows here by itself.`}
        />
      )}
      {refund.payouts.map((payout) => (
        <PayoutNotice key={payout.id} payout={payout} />
      ))}
      <RefundSummary request={refund} />
      <Section>
        <KeyValue label={t`Status`} value={<RefundBadge refund={refund} />} />
        <KeyValue label={t`Asked by`} value={nameOf(refund.requestedBy)} />
        <KeyValue label={t`Time`} value={dateTime(refund.createdAt)} />
        {orderId ? (
          <ListRow
            icon="receipt-text"
            title={refund.orderNumber}
            subtitle={t`The sale`}
            onPress={() => router.push(`/orders/${orderId}`)}
          />
        ) : (
          <KeyValue label={t`Sold before this system`} value={refund.orderNumber || '—'} />
        )}
        {replacement && refund.grantedAt && (
          <ListRow
            icon="arrow-left-right"
            title={t`The new order`}
            onPress={() => router.push(`/orders/${replacement.orderId}`)}
          />
        )}
      </Section>
    </>
  );
}

const CREDIT_PAGES: Partial<Record<Payment['method'], string>> = {
  deposit: '/deposits',
  trade_in: '/trade-ins',
};

export function PayoutNotice({ payout }: { payout: Payment }) {
  const { t } = useLingui();
  const method = useMethodNames()[payout.method];
  const advice = useFailureAdvice();
  const dateTime = useDateTime();
  const amount = formatMoney(payout.amount);

  if (payout.method === 'exchange') return null;
  if (payout.failure)
    return (
      <Banner
        tone="danger"
        title={t`${amount} is still owed by ${method}`}
        message={advice[payout.failure]}
      />
    );
  if (payout.status === 'pending')
    return (
      <Banner tone="warning" icon="clock" message={t`${amount} is on its way back by ${method}.`} />
    );
  const creditPage = CREDIT_PAGES[payout.method];
  if (creditPage)
    return (
      <Banner
        tone="warning"
        title={method}
        message={t`${amount} is the customer's again, to use or to be paid.`}
        action={{ label: t`View`, onPress: () => router.push(`${creditPage}/${payout.refId}`) }}
      />
    );
  if (isTender(payout.method))
    return (
      <Banner
        tone="warning"
        title={method}
        message={t`${amount} is booked back. Hand over no money for it here.`}
      />
    );
  if (payout.method === 'cash')
    return (
      <Banner
        tone="success"
        icon="banknote"
        title={dateTime(payout.at)}
        message={t`Hand back ${amount} in cash.`}
      />
    );
  if (payout.method === 'outside')
    return (
      <Banner
        tone="success"
        title={payout.reference ?? undefined}
        message={t`Give back ${amount} the way it was paid.`}
      />
    );
  return <Banner tone="success" message={t`${amount} has gone back by ${method}.`} />;
}
