import { useLingui } from '@lingui/react/macro';
import { api, can, DECIDED_WITH, type Approval } from '@phone-retail/core';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { till, useApi, useNames, useWorkplace } from '@/data';
import { playFeedback } from '@/device/feedback';
import { toast } from '@/ui';
import { useRequestTitle } from './useRequestTitle';

const missingFrom = (others: readonly Approval[]) => (approval: Approval) =>
  !others.some(({ id }) => id === approval.id);

/** Tells those who can decide a new request of it, and whoever asked of its decision. Draws nothing. */
export function ApprovalNews() {
  const { t } = useLingui();
  const { userId, role } = useWorkplace();
  const titleOf = useRequestTitle();
  const nameOf = useNames('colleagues');
  const pending = useApi(api.listApprovals, { status: 'pending', limit: 100 }).data?.items;
  const known = useRef(pending);

  function tellOfRequest(request: Approval) {
    const news = titleOf(request);
    playFeedback('notice');
    toast.info(t`To approve: ${news}`, {
      label: t`View`,
      onPress: () => router.navigate(`/approvals?approvalId=${request.id}`),
    });
  }

  async function tellOfDecision(approvalId: string) {
    const { status, approverId, note } = await till.account.call(api.getApproval, { approvalId });
    if (!approverId || approverId === userId) return;
    const name = nameOf(approverId);
    const isApproved = status === 'approved';
    const news = isApproved ? t`${name} approved your request` : t`${name} rejected your request`;
    playFeedback('notice');
    toast[isApproved ? 'success' : 'error'](note ? `${news} · ${note}` : news);
  }

  const compare = useEffectEvent((before: readonly Approval[], now: readonly Approval[]) => {
    const isMine = ({ requesterId }: Approval) => requesterId === userId;
    // Of several that arrive together the newest is told, and the menu counts them all.
    const request = now
      .filter(missingFrom(before))
      .find((each) => !isMine(each) && can(role, DECIDED_WITH[each.type]));
    if (request) tellOfRequest(request);
    for (const { id } of before.filter(isMine).filter(missingFrom(now))) {
      tellOfDecision(id).catch(() => undefined);
    }
  });

  useEffect(() => {
    if (known.current && pending) compare(known.current, pending);
    known.current = pending;
  }, [pending]);
  return null;
}
