import { useLingui } from '@lingui/react/macro';
import { api, type Stocktake } from '@phone-retail/core';
import { useApi, useDateTime, useNames, useOnline, useWorkplace } from '@/data';
import { Banner } from '@/ui';

/** Where the stocktake stands, if that needs saying. */
export function Notices({ stocktake }: { stocktake: Stocktake }) {
  const { t } = useLingui();
  const { status, approvalId, closedAt, hasLateCounts } = stocktake;
  const approval = useApi(api.getApproval, approvalId ? { approvalId } : null).data;
  const approver = useNames('colleagues')(approval?.approverId ?? null);
  const dateTime = useDateTime();
  const online = useOnline();
  const { storeId } = useWorkplace();

  if (closedAt && hasLateCounts) {
    const message = t`Some counts arrived after it was closed, and changed nothing. Count those goods again in a new stocktake.`;
    return <Banner tone="danger" message={message} />;
  }
  if (closedAt && status === 'posted') {
    const time = dateTime(closedAt);
    return <Banner tone="success" message={t`Posted by ${approver}, ${time}`} />;
  }
  if (closedAt) return <Banner message={t`Cancelled. The stock was not changed.`} />;
  if (status === 'submitted') {
    const message = t`Awaiting approval. The stock changes once it is approved.`;
    return <Banner tone="warning" icon="stamp" message={message} />;
  }
  if (status === 'rejected') {
    const advice = t`Count the doubtful goods again, then submit.`;
    const reason = approval?.note ?? '';
    return <Banner tone="danger" title={t`Rejected by ${approver}`} message={reason || advice} />;
  }
  if (stocktake.storeId !== storeId) return <Banner message={t`Switch to its store to count.`} />;
  if (!online) {
    const message = t`Go on counting. It is all sent when the network is back.`;
    return <Banner tone="warning" icon="wifi-off" message={message} />;
  }
  if (!hasLateCounts) return null;
  const message = t`More counts arrived after it was submitted. Check them and submit again.`;
  return <Banner tone="warning" message={message} />;
}
