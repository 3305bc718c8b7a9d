import { useLingui } from '@lingui/react/macro';
import { api, DECIDED_WITH, type Approval } from '@phone-retail/core';
import { ApproveByPin, DecisionKeys } from '@/areas/approvals';
import { useApi, useCan } from '@/data';
import { Banner } from '@/ui';

/** The keys that decide a request in its own store: an approver's own, or the one for their PIN. */
export function PendingKeys({ id, type }: Pick<Approval, 'id' | 'type'>) {
  const approves = useCan(DECIDED_WITH[type]);
  const approval = useApi(api.getApproval, approves ? { approvalId: id } : null).data;
  if (!approves) return <ApproveByPin approvalId={id} type={type} />;
  return approval && <DecisionKeys approval={approval} onDecided={() => undefined} />;
}

interface RequestNoticeProps {
  request: Pick<Approval, 'status' | 'note'> | null | undefined;
  waiting: string;
  rejected: string;
}

export function RequestNotice({ request, waiting, rejected }: RequestNoticeProps) {
  const { t } = useLingui();
  if (request?.status === 'pending')
    return <Banner tone="warning" icon="stamp" message={waiting} />;
  if (request?.status !== 'rejected') return null;
  return (
    <Banner tone="danger" title={rejected} message={request.note || t`No reason was given.`} />
  );
}
