import { api } from '@phone-retail/core';
import type { Attempts } from '../payments';
import { handle, type Area } from '../platform';
import { getAccount, listAccounts, saveTerms } from './accounts';
import { wholesaleChecks } from './checks';
import { getOrderCredit, requestCredit } from './credit';
import { createWholesaleOrder } from './orders';
import { adjustAccount, payOnAccount, reverseEntry } from './settling';
import { getStatement, listEntries } from './statements';

export { accountBelongings } from './accounts';
export { accountTender, creditApproval, creditEffect } from './credit';
export { hasDealings, postOpeningDebts, reverseOpeningDebts } from './moving-in';
export { accountPayments } from './settling';

export const wholesaleArea = (attempts: Attempts): Area => ({
  handlers: [
    handle(api.listTradeAccounts, listAccounts),
    handle(api.getTradeAccount, getAccount),
    handle(api.saveTradeTerms, saveTerms),
    handle(api.listAccountEntries, listEntries),
    handle(api.getAccountStatement, getStatement),
    handle(api.payOnAccount, (command, input) => payOnAccount(command, attempts, input)),
    handle(api.adjustAccount, adjustAccount),
    handle(api.reverseAccountEntry, reverseEntry),
    handle(api.createWholesaleOrder, createWholesaleOrder),
    handle(api.getOrderCredit, getOrderCredit),
    handle(api.requestCredit, requestCredit),
  ],
  checks: wholesaleChecks,
});
