import { useLingui } from '@lingui/react/macro';
import type { Grade, TradeIn } from '@phone-retail/core';
import { Badge } from '@/ui';

export function useGradeNames(): Record<Grade, string> {
  const { t } = useLingui();
  return { A: t`A: like new`, B: t`B: light marks`, C: t`C: plain wear`, D: t`D: has a fault` };
}

export function TradeInBadge({ tradeIn: { status, owed } }: { tradeIn: TradeIn }) {
  const { t } = useLingui();
  const badges = {
    awaiting_approval: { tone: 'warning', label: t`Awaiting approval` },
    rejected: { tone: 'danger', label: t`Rejected` },
    bought:
      owed > 0
        ? ({ tone: 'warning', label: t`Seller not yet paid` } as const)
        : ({ tone: 'success', label: t`Seller paid` } as const),
    handed_back: { tone: 'neutral', label: t`Phone handed back` },
  } as const;
  return <Badge {...badges[status]} />;
}
