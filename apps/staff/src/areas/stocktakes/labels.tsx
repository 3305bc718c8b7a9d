import { useLingui } from '@lingui/react/macro';
import type { Stocktake } from '@phone-retail/core';
import { Badge, Text, type TextProps } from '@/ui';

export function StocktakeBadge({ stocktake }: { stocktake: Stocktake }) {
  const { t } = useLingui();
  const badges = {
    open: { tone: 'warning', label: t`Counting` },
    submitted: { tone: 'warning', label: t`Awaiting approval` },
    rejected: { tone: 'danger', label: t`Rejected` },
    posted: { tone: 'success', label: t`Posted` },
    cancelled: { tone: 'neutral', label: t({ message: 'Cancelled', context: 'stocktake' }) },
  } as const;
  return (
    <>
      <Badge {...badges[stocktake.status]} />
      {stocktake.closedAt && stocktake.hasLateCounts && (
        <Badge tone="danger" label={t`Late counts`} />
      )}
    </>
  );
}

export function useScopeName(): (category: string | null) => string {
  const { t } = useLingui();
  return (category) => (category === null ? t`Whole store` : category || t`No category`);
}

export const signed = (qty: number): string =>
  qty > 0 ? `+${qty}` : String(qty).replace('-', '−');

export function Difference({ qty, ...text }: { qty: number } & TextProps) {
  return (
    <Text bold={qty !== 0} muted={qty === 0} color={qty < 0 ? 'danger' : undefined} {...text}>
      {signed(qty)}
    </Text>
  );
}
