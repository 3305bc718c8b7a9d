import { useLingui } from '@lingui/react/macro';
import { awaitsPickup, pendingPayment, type Order } from '@phone-retail/core';
import { useDateTime, useNames } from '@/data';
import { Badge, Money, type Column, type ListRowProps } from '@/ui';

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

export function useOrderColumns(): Column<Order>[] {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  return [
    { title: t`Time`, width: 170, cell: (order) => dateTime(order.paidAt ?? order.createdAt) },
    { title: t`Order number`, width: 150, cell: (order) => order.number },
    { title: t`Goods`, cell: goodsOf },
    { title: t`Salesperson`, width: 110, cell: (order) => nameOf(order.salespersonId) },
    { title: t`Status`, width: 120, cell: (order) => <OrderBadge order={order} /> },
    {
      title: t`Total`,
      width: 130,
      align: 'right',
      cell: (order) => <Money bold fen={order.total} />,
    },
  ];
}
