import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { returnChecks } from './checks';
import { refundEarlierSale } from './earlier-sales';
import type { Refunding } from './granting';
import { payRefundByHand, retryRefund } from './owed';
import { getRefund, listRefunds } from './refunds';
import { createRefund } from './requesting';

export { refundApproval, refundPayouts } from './granting';

export const returnsArea = (refunding: Refunding): Area => ({
  handlers: [
    handle(api.createRefund, (command, input) => createRefund(command, refunding, input)),
    handle(api.retryRefund, (command, input) => retryRefund(command, refunding.payouts, input)),
    handle(api.payRefundByHand, (command, input) => payRefundByHand(command, refunding, input)),
    handle(api.refundEarlierSale, refundEarlierSale),
    handle(api.listRefunds, listRefunds),
    handle(api.getRefund, getRefund),
  ],
  checks: returnChecks,
});
