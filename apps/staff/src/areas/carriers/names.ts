import { useLingui } from '@lingui/react/macro';
import type { CarrierClaimStatus, CarrierEntryKind, CarrierServiceKind } from '@phone-retail/core';
import type { Tone } from '@/ui';

export function useServiceKindNames(): Record<CarrierServiceKind, string> {
  const { t } = useLingui();
  return {
    plan: t`Plan`,
    sim: t`SIM card`,
    top_up: t`Top-up`,
    broadband: t`Broadband`,
    other: t`Other service`,
  };
}

export function useEntryNames(): Record<CarrierEntryKind, string> {
  const { t } = useLingui();
  return {
    collected: t`Collected for the carrier`,
    commission: t`Carrier's commission`,
    subsidy: t`Contract-phone subsidy`,
    difference: t`Difference accepted`,
    received: t`Received from the carrier`,
    remitted: t`Handed over or prepaid`,
    opening_claim: t`It owed from before`,
    opening_debt: t`It was owed from before`,
    reversal: t`Reversal`,
  };
}

export function useClaimStatuses(): Record<CarrierClaimStatus, { label: string; tone: Tone }> {
  const { t } = useLingui();
  return {
    awaited: { label: t`Not stated yet`, tone: 'neutral' },
    short: { label: t`Stated short`, tone: 'danger' },
    over: { label: t`Stated over`, tone: 'warning' },
    matched: { label: t`As expected`, tone: 'success' },
  };
}
