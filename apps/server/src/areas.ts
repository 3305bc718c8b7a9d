import { accountsArea } from './accounts';
import { approvalsArea } from './approvals';
import { catalogArea } from './catalog';
import { Attempts, paymentsArea } from './payments';
import type { Area } from './platform';
import { discountApproval, orderPayments, salesArea } from './sales';
import { stockArea } from './stock';

const attempts = new Attempts({ order: orderPayments });

/** Every area, from the bottom up. Here the lower ones are handed what they need from the higher. */
export const areas: Area[] = [
  accountsArea,
  catalogArea,
  approvalsArea({ discount: discountApproval }),
  stockArea,
  paymentsArea(attempts),
  salesArea(attempts),
];
