import { useLingui } from '@lingui/react/macro';
import type { ClaimStatus, ClaimStep, EvidenceKind } from '@phone-retail/core';
import type { Tone } from '@/ui';

export function useClaimBadges(): Record<ClaimStatus, { label: string; tone: Tone }> {
  const { t } = useLingui();
  return {
    incomplete: { tone: 'warning', label: t`Incomplete` },
    ready: { tone: 'neutral', label: t`Ready to file` },
    submitted: { tone: 'neutral', label: t`Filed` },
    held: { tone: 'danger', label: t`Held by the office` },
    paid: { tone: 'success', label: t`Paid by the office` },
    refused: { tone: 'danger', label: t`Refused by the office` },
    withdrawn: { tone: 'neutral', label: t`Dropped on return` },
    to_repay: { tone: 'danger', label: t`To be repaid` },
    repaid: { tone: 'neutral', label: t`Repaid to the office` },
  };
}

export function useEvidenceNames(): Record<EvidenceKind, string> {
  const { t } = useLingui();
  return {
    box: t`The box's serial numbers`,
    activation: t`The activated screen`,
    slip: t`The payment slip`,
    invoice: t`The invoice`,
    handover: t`The handover`,
  };
}

export function useStepNames(): Record<ClaimStep, string> {
  const { t } = useLingui();
  return {
    hold: t`The office holds it`,
    resubmit: t`File it again`,
    unfile: t`Take it out of the batch`,
    pay: t`Record the office's payment`,
    refuse: t`Write it off as refused`,
    repay: t`Record the repayment`,
    undo: t`Undo the last entry`,
  };
}
