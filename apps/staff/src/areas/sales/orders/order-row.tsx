import { useLingui } from '@lingui/react/macro';
import { awaitsPickup, pendingPayment, type Order } from '@phone-retail/core';
import { useDateTime } from '@/data';
import { Badge, Money, type ListRowProps } from '@/ui';

export function OrderBadge({ order }: { order: Order }) {
  const { t } = useLingui();
  const badges = {
    draft: { tone: 'neutral', label: t`Parked` },
    awaiting_approval: { tone: 'warning', label: t`Awaiting approval` },
    awaiting_payment: {
      tone: 'warning',
      label: pendingPayment(order.payments) ? t`Payment pending` : t`Awaiting payment`,
    },
    paid: { tone: 'success', label: t`Paid` },
    refunded: { tone: 'neutral', label: t`Refunded` },
    void: { tone: 'neutral', label: t`Voided` },
  } as const;
  if (awaitsPickup(order)) return <Badge tone="warning" icon="package" label={t`Mall pickup`} />;
  return <Badge {...badges[order.status]} />;
}

export const goodsOf = ({ lines }: Order) => lines.map((line) => line.name).join('、');

export function useOrderRow(): (order: Order) => ListRowProps {
  const dateTime = useDateTime();
  return (order) => ({
    title: goodsOf(order),
    subtitle: [dateTime(order.paidAt ?? order.createdAt).slice(5), order.note || order.number].join(
      ' · ',
    ),
    trailing: (
      <>
        <Money bold fen={order.total} />
        <OrderBadge order={order} />
      </>
    ),
  });
}
