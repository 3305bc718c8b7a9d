import { useLingui } from '@lingui/react/macro';
import { AGE_LIMITS, type Debt, type PartyKind } from '@phone-retail/core';

export function usePartyKindNames(): Record<PartyKind, string> {
  const { t } = useLingui();
  return {
    customer: t`Trade customers`,
    subsidy_office: t`Government subsidy`,
    carrier: t`Carriers`,
    supplier: t`Suppliers`,
    deposit: t`Deposits`,
    trade_in: t`Trade-in`,
  };
}

/** In the order of a debt's `byAge`. */
export function useAgeNames(): string[] {
  const { t } = useLingui();
  const oldest = Math.max(...AGE_LIMITS);
  const spans = AGE_LIMITS.map((to, age) => {
    const from = (AGE_LIMITS[age - 1] ?? -1) + 1;
    return t`${from}–${to} days`;
  });
  return [...spans, t`Over ${oldest} days`];
}

const PAGES: Record<PartyKind, (id: string) => string> = {
  customer: (id) => `/wholesale/${id}`,
  subsidy_office: () => '/subsidies',
  carrier: (id) => `/carriers/${id}`,
  supplier: (id) => `/suppliers/${id}`,
  deposit: (id) => `/deposits/${id}`,
  trade_in: (id) => `/trade-ins/${id}`,
};

/** Where the debt is explained and settled. */
export const pageOfDebt = ({ partyKind, id }: Debt) => PAGES[partyKind](id);
