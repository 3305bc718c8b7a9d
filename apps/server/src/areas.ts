import { accountsArea } from './accounts';
import { approvalsArea } from './approvals';
import { catalogArea } from './catalog';
import { Attempts, paymentsArea } from './payments';
import { feedArea, type Area } from './platform';
import { printingArea } from './printing';
import { discountApproval, orderPayments, salesArea } from './sales';
import { stockArea } from './stock';

const attempts = new Attempts({ order: orderPayments });

/** From the bottom up. Here the lower ones are handed what they need from the higher. */
const businessAreas: Area[] = [
  accountsArea,
  catalogArea,
  approvalsArea({ discount: discountApproval }),
  stockArea,
  paymentsArea(attempts),
  salesArea(attempts),
  printingArea,
];

export const areas: Area[] = [...businessAreas, feedArea(businessAreas)];
