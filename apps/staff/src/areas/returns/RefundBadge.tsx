import { useLingui } from '@lingui/react/macro';
import type { Refund } from '@phone-retail/core';
import { Badge } from '@/ui';

export function RefundBadge({ refund: { status, replacement } }: { refund: Refund }) {
  const { t } = useLingui();
  const badges = {
    awaiting_approval: { tone: 'warning', label: t`Awaiting approval` },
    rejected: { tone: 'neutral', label: t`Rejected` },
    owed: { tone: 'danger', label: t`Still owed` },
    refunded: { tone: 'success', label: replacement ? t`Exchanged` : t`Refunded` },
  } as const;
  return <Badge {...badges[status]} />;
}
