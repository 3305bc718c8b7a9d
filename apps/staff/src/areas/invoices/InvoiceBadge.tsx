import { useLingui } from '@lingui/react/macro';
import type { Invoice } from '@phone-retail/core';
import { Badge } from '@/ui';

export function InvoiceBadge({ invoice }: { invoice: Pick<Invoice, 'status' | 'outdatedBy'> }) {
  const { t } = useLingui();
  const badges = {
    waiting: { tone: 'warning', label: t`After the red letter` },
    pending: { tone: 'warning', label: t`Being issued` },
    issued: invoice.outdatedBy
      ? ({ tone: 'warning', label: t`Being red-lettered` } as const)
      : ({ tone: 'success', label: t`Invoice issued` } as const),
    failed: { tone: 'danger', label: t`Invoice failed` },
    reversed: { tone: 'neutral', label: t`Red-lettered` },
    withdrawn: { tone: 'neutral', label: t`Not invoiced` },
  } as const;
  return <Badge {...badges[invoice.status]} />;
}

export function useKindName(): (invoice: Invoice) => string {
  const { t } = useLingui();
  return ({ reverses, buyer }) => {
    if (reverses) return t`Red-letter invoice`;
    return buyer.special ? t`Special VAT invoice` : t`Ordinary invoice`;
  };
}
