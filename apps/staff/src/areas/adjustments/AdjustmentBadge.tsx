import { useLingui } from '@lingui/react/macro';
import type { AdjustmentStatus } from '@phone-retail/core';
import { Badge } from '@/ui';

export function AdjustmentBadge({ status }: { status: AdjustmentStatus }) {
  const { t } = useLingui();
  const badges = {
    awaiting_approval: { tone: 'warning', label: t`Awaiting approval` },
    posted: { tone: 'success', label: t`Stock adjusted` },
    rejected: { tone: 'neutral', label: t`Rejected` },
    cancelled: { tone: 'neutral', label: t`Withdrawn` },
  } as const;
  return <Badge {...badges[status]} />;
}
