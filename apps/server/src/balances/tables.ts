import type { Fen, PartyKind } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export interface Party {
  partyKind: PartyKind;
  partyId: string;
}

export interface BalanceEntry extends Party {
  id: string;
  /** Named by the area that posts it, except `reversal`. */
  kind: string;
  /** Above zero, the party owes the company more. Below zero, the company owes the party more. */
  amount: Fen;
  /** The receipt, order, import or other document behind it. */
  refId: string | null;
  /** The entry that this one undoes. */
  reverses: string | null;
  /** How the money went, if any did. */
  method: string | null;
  note: string;
  recordedBy: string;
  happenedAt: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    balances: CompanyRow & Party & { amount: Fen };
    balanceEntries: CompanyRow & BalanceEntry;
  }
}
