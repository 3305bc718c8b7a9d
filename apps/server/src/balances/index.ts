import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { balanceChecks } from './checks';
import { getDebtTotals, listDebts } from './debts';

export { assertNewParty, isReversed, postBalances, reversalOf, type Posting } from './ledger';
export type { BalanceEntry, Party } from './tables';

export const balancesArea: Area = {
  handlers: [handle(api.listDebts, listDebts), handle(api.getDebtTotals, getDebtTotals)],
  checks: balanceChecks,
  constraints: { balance_reversal: 'already_reversed' },
};
