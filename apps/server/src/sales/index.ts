import { api } from '@phone-retail/core';
import type { Attempts } from '../payments';
import { handle, handleDevice, type Area } from '../platform';
import { salesChecks } from './checks';
import { deleteDraft, saveOrder, voidOrder } from './editing';
import { listFlags, settleFlag } from './flags';
import { releaseIdleOrder } from './holds';
import { getOrder, listOrders } from './lookups';
import { createOrder, payOrder } from './paying';
import { getTakings } from './takings';
import { uploadDraft, uploadSale } from './uploads';

export { discountApproval } from './discount-approval';
export { voidPartPaid } from './editing';
export { closeFlagsOf } from './flags';
export { lockOrder, lockOwnOrder, storeOrder, type OpenedOrder } from './orders';
export { orderPayments } from './paying';
export { deductFromTakings } from './takings';

export const salesArea = (attempts: Attempts): Area => ({
  handlers: [
    handle(api.createOrder, (command, input) => createOrder(command, attempts, input)),
    handle(api.saveOrder, saveOrder),
    handle(api.payOrder, (command, input) => payOrder(command, attempts, input)),
    handle(api.voidOrder, voidOrder),
    handle(api.deleteDraft, deleteDraft),
    handle(api.getOrder, getOrder),
    handle(api.listOrders, listOrders),
    handle(api.getTakings, getTakings),
    handle(api.listFlags, listFlags),
    handle(api.settleFlag, settleFlag),
    handleDevice(api.uploadSale, uploadSale),
    handleDevice(api.uploadDraft, uploadDraft),
  ],
  jobs: [releaseIdleOrder],
  checks: salesChecks,
});
