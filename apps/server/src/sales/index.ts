import { api } from '@phone-retail/core';
import { handle, handleDevice, type Area } from '../platform';
import { salesChecks } from './checks';
import { correctOrder, listCorrections } from './corrections';
import { deleteDraft, saveOrder, voidOrder } from './editing';
import type { Checkout } from './effects';
import { listFlags, settleFlag } from './flags';
import { releaseIdleOrder } from './holds';
import { getOrder, listOrders } from './lookups';
import { createOrder, payOrder } from './paying';
import { uploadPayment } from './queued-payments';
import { uploadDraft, uploadSale } from './uploads';

export { settleOrHold } from './complete';
export { composeOrder } from './compose';
export { refuseViolations } from './goods';
export { discountApproval } from './discount-approval';
export type { Checkout, Reversal, SaleEffect } from './effects';
export { submitOrder, voidPartPaid } from './editing';
export { holdGoods } from './holds';
export { closeFlagsOf } from './flags';
export {
  findOrder,
  isOfReadableOrder,
  lockOrder,
  lockOwnOrder,
  requireOrderReader,
  storeOrder,
  withContents,
  type OpenedOrder,
} from './orders';
export { createOrder, orderPayments, paymentContextOf } from './paying';
export { giveBackTenders, type Tender, type Tenders } from './tenders';
export { benefitsEffect, orderBelongings } from './benefits';
export { entriesFor, figuresEffect } from './figures';
export type { FigureEntry } from './tables';

export const salesArea = (checkout: Checkout): Area => ({
  handlers: [
    handle(api.createOrder, (command, input) => createOrder(command, checkout, input)),
    handle(api.saveOrder, saveOrder),
    handle(api.payOrder, (command, input) => payOrder(command, checkout, input)),
    handle(api.voidOrder, voidOrder),
    handle(api.deleteDraft, deleteDraft),
    handle(api.getOrder, getOrder),
    handle(api.listOrders, listOrders),
    handle(api.correctOrder, (command, input) => correctOrder(command, checkout, input)),
    handle(api.listCorrections, listCorrections),
    handle(api.listFlags, listFlags),
    handle(api.settleFlag, (command, input) => settleFlag(command, checkout, input)),
    handleDevice(api.uploadSale, (upload, sale) => uploadSale(upload, checkout, sale)),
    handleDevice(api.uploadPayment, (upload, part) => uploadPayment(upload, checkout, part)),
    handleDevice(api.uploadDraft, uploadDraft),
  ],
  jobs: [releaseIdleOrder],
  checks: salesChecks,
});
