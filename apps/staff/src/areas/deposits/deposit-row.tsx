import { useLingui } from '@lingui/react/macro';
import type { Deposit } from '@phone-retail/core';
import { router } from 'expo-router';
import { Badge, Money, type ListRowProps } from '@/ui';

export const openDeposit = ({ id }: { id: string }) => router.push(`/deposits/${id}`);

export function DepositBadge({ deposit }: { deposit: Deposit }) {
  const { t } = useLingui();
  const { status, place, hasArrived, toldAt } = deposit;
  if (hasArrived)
    return toldAt ? (
      <Badge tone="success" label={t`Customer told`} />
    ) : (
      <Badge tone="warning" label={t`Goods are in`} />
    );
  if (place !== null) return <Badge label={t`Waiting, number ${place}`} />;
  const badges = {
    unpaid: { tone: 'neutral', label: t`Not paid` },
    collecting: { tone: 'warning', label: t`Payment pending` },
    open: { tone: 'warning', label: t`Left to use or refund` },
    applied: { tone: 'neutral', label: t`Applied to an order` },
    refunding: { tone: 'warning', label: t`Being refunded` },
    refunded: { tone: 'neutral', label: t`Refunded` },
  } as const;
  return <Badge {...badges[status]} />;
}

/** What is left while anything is, and otherwise what it was. */
export const DepositAmount = ({ deposit: { held, amount } }: { deposit: Deposit }) => (
  <Money bold={held > 0} muted={held === 0} fen={held > 0 ? held : amount} />
);

export const depositRow = (deposit: Deposit): ListRowProps => ({
  title: deposit.customerName || deposit.number,
  subtitle: deposit.productName,
  trailing: (
    <>
      <DepositAmount deposit={deposit} />
      <DepositBadge deposit={deposit} />
    </>
  ),
});
