import type { Area } from '../platform';
import { balanceChecks } from './checks';

export { isReversed, postBalances, reversalOf, type Posting } from './ledger';
export type { BalanceEntry, Party } from './tables';

export const balancesArea: Area = {
  handlers: [],
  checks: balanceChecks,
  constraints: { balance_reversal: 'already_reversed' },
};
