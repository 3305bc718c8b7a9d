import { api } from '@phone-retail/core';
import type { Payouts } from '../payments';
import { handle, type Area } from '../platform';
import { returnChecks } from './checks';
import { retryRefund } from './granting';
import { getRefund, listRefunds } from './refunds';
import { createRefund } from './requesting';

export { refundApproval, refundPayouts } from './granting';

export const returnsArea = (payouts: Payouts): Area => ({
  handlers: [
    handle(api.createRefund, (command, input) => createRefund(command, payouts, input)),
    handle(api.retryRefund, (command, input) => retryRefund(command, payouts, input)),
    handle(api.listRefunds, listRefunds),
    handle(api.getRefund, getRefund),
  ],
  checks: returnChecks,
});
