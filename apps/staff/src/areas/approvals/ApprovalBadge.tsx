import { useLingui } from '@lingui/react/macro';
import type { Approval } from '@phone-retail/core';
import { Badge } from '@/ui';

export function ApprovalBadge({ status }: Pick<Approval, 'status'>) {
  const { t } = useLingui();
  const badges = {
    pending: { tone: 'warning', label: t`Awaiting approval` },
    approved: { tone: 'success', label: t`Approved` },
    rejected: { tone: 'danger', label: t`Rejected` },
    withdrawn: { tone: 'neutral', label: t`Withdrawn` },
  } as const;
  return <Badge {...badges[status]} />;
}
