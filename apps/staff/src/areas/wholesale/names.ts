import { useLingui } from '@lingui/react/macro';
import type { AccountEntryKind, TradeAccount } from '@phone-retail/core';

export function useEntryNames(): Record<AccountEntryKind, string> {
  const { t } = useLingui();
  return {
    sale: t`Sold on account`,
    return: t`Goods returned`,
    payment: t`Payment received`,
    opening: t`Owed from before`,
    write_off: t`Debt forgiven`,
    repayment: t`Advance paid back`,
    moved: t`Moved to another customer`,
    reversal: t`Reversal`,
  };
}

export function useAccountName(): (account: TradeAccount) => string {
  const { t } = useLingui();
  return ({ name }) => name || t`Erased`;
}
