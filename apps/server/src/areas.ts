import { accountsArea } from './accounts';
import { approvalsArea } from './approvals';
import { catalogArea } from './catalog';
import { Attempts, paymentsArea, Payouts } from './payments';
import { feedArea, type Area } from './platform';
import { printingArea } from './printing';
import { refundApproval, refundPayouts, returnsArea } from './returns';
import { discountApproval, orderPayments, salesArea } from './sales';
import { stockArea } from './stock';

const attempts = new Attempts(orderPayments);
const payouts = new Payouts(refundPayouts);

/** From the bottom up. Here the lower ones are handed what they need from the higher. */
const businessAreas: Area[] = [
  accountsArea,
  catalogArea,
  approvalsArea({ discount: discountApproval, refund: refundApproval(payouts) }),
  stockArea,
  paymentsArea(attempts, payouts),
  salesArea(attempts),
  returnsArea(payouts),
  printingArea,
];

export const areas: Area[] = [...businessAreas, feedArea(businessAreas)];
