import { useLingui } from '@lingui/react/macro';
import type { Bill } from '@phone-retail/core';
import { Badge } from '@/ui';

export function BillBadge({ bill: { status, openDifferences, lineCount } }: { bill: Bill }) {
  const { t } = useLingui();
  if (status === 'awaited') return <Badge tone="warning" label={t`Bill not in yet`} />;
  if (openDifferences > 0) return <Badge tone="danger" label={t`${openDifferences} to check`} />;
  if (lineCount === 0) return <Badge tone="neutral" label={t`No trades`} />;
  return <Badge tone="success" label={t`Reconciled`} />;
}
