import { useLingui } from '@lingui/react/macro';
import type { TransferStatus } from '@phone-retail/core';
import { Badge } from '@/ui';

export function TransferBadge({ status }: { status: TransferStatus }) {
  const { t } = useLingui();
  const badges = {
    awaiting_approval: { tone: 'warning', label: t`Awaiting approval` },
    approved: { tone: 'warning', label: t`To be sent` },
    in_transit: { tone: 'warning', label: t`On its way` },
    short: { tone: 'danger', label: t`Delivered short` },
    completed: { tone: 'success', label: t`Completed` },
    rejected: { tone: 'neutral', label: t`Rejected` },
    cancelled: { tone: 'neutral', label: t`Cancelled` },
  } as const;
  return <Badge {...badges[status]} />;
}
