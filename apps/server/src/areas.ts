import { accountsArea } from './accounts';
import { approvalsArea } from './approvals';
import { balancesArea } from './balances';
import { catalogArea } from './catalog';
import { couponBelongings, couponsArea } from './coupons';
import { customersArea } from './customers';
import { dealsArea } from './deals';
import { mallArea } from './mall';
import { messageBelongings, messagesArea } from './messages';
import { Attempts, paymentsArea, Payouts } from './payments';
import { feedArea, type Area } from './platform';
import { printingArea } from './printing';
import { refundApproval, refundPayouts, returnsArea } from './returns';
import {
  benefitsEffect,
  discountApproval,
  orderBelongings,
  orderPayments,
  salesArea,
  figuresEffect,
  type Tenders,
} from './sales';
import { auditArea } from './audit';
import { commissionArea } from './commission';
import { reportsArea } from './reports';
import { tasksArea } from './tasks';
import { stockArea } from './stock';
import { purchasingArea } from './purchasing';
import { transfersArea, transferApproval, transferLossApproval } from './transfers';
import { adjustmentsArea, adjustmentApproval } from './adjustments';
import { stocktakesArea, stocktakeApproval } from './stocktakes';
import { importsArea } from './imports';
import { invoiceBelongings, invoiceEffect, invoicesArea } from './invoices';
import { shiftsArea } from './shifts';
import { reconciliationArea } from './reconciliation';
import { subsidiesArea, subsidyTender } from './subsidies';
import {
  depositBelongings,
  depositPayments,
  depositRefundApproval,
  depositsArea,
  depositTender,
} from './deposits';
import { tradeInApproval, tradeInBelongings, tradeInsArea, tradeInTender } from './trade-ins';
import {
  accountBelongings,
  accountPayments,
  accountTender,
  creditApproval,
  creditEffect,
  wholesaleArea,
} from './wholesale';
import { carrierEffect, carriersArea, carrierTender, subscriberBelongings } from './carriers';
import { priceProtectionArea } from './price-protection';
import { backupsArea } from './backups';

/** What follows from a sale and is undone by its refunds. */
const effects = [benefitsEffect, creditEffect, carrierEffect, invoiceEffect, figuresEffect];
/** The other side of each payment method that is no money. */
const tenders: Tenders = {
  account: accountTender,
  carrier: carrierTender,
  subsidy: subsidyTender,
  deposit: depositTender,
  trade_in: tradeInTender,
};
const attempts = new Attempts({
  deposit: depositPayments,
  order: orderPayments(effects),
  account: accountPayments,
});
const payouts = new Payouts({
  deposit: depositPayments,
  refund: refundPayouts(effects),
});
const checkout = { attempts, payouts, tenders, effects };
/** What is kept under a customer's id, and so follows when they are merged or erased. */
const belongings = [
  orderBelongings,
  couponBelongings,
  accountBelongings,
  subscriberBelongings,
  depositBelongings,
  tradeInBelongings,
  messageBelongings,
  invoiceBelongings,
];

/** From the bottom up. Here the lower ones are handed what they need from the higher. */
const businessAreas: Area[] = [
  accountsArea,
  catalogArea,
  approvalsArea({
    discount: discountApproval,
    credit: creditApproval,
    refund: refundApproval(checkout),
    deposit_refund: depositRefundApproval(payouts),
    trade_in: tradeInApproval,
    transfer: transferApproval,
    transfer_loss: transferLossApproval,
    adjustment: adjustmentApproval,
    stocktake: stocktakeApproval,
  }),
  dealsArea,
  stockArea,
  balancesArea,
  customersArea(belongings),
  couponsArea,
  purchasingArea,
  transfersArea,
  adjustmentsArea,
  stocktakesArea,
  paymentsArea(attempts, payouts),
  salesArea(checkout),
  returnsArea(checkout),
  printingArea,
  invoicesArea,
  shiftsArea,
  reconciliationArea,
  messagesArea,
  mallArea,
  tasksArea,
  reportsArea,
  commissionArea,
  auditArea,
  subsidiesArea,
  depositsArea(checkout),
  tradeInsArea,
  wholesaleArea(attempts),
  carriersArea,
  priceProtectionArea,
  backupsArea,
  importsArea,
];

export const areas: Area[] = [...businessAreas, feedArea(businessAreas)];
