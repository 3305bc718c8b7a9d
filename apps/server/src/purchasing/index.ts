import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { purchasingChecks } from './checks';
import { correctLine, correctSupplier, reverseOwnReceipt } from './correcting';
import { getStatement, reverseSettlement, settleWithSupplier } from './payables';
import { getReceipt, listReceiptLines, listReceipts } from './receipts';
import { receiveStock } from './receiving';
import { returnToSupplier } from './returning';
import { createSupplier, getSupplier, listSuppliers, updateSupplier } from './suppliers';
import { findUnitsOnFile } from './unit-codes';

export {
  reverseOpeningBalances,
  saveSuppliers,
  type ListedSupplier,
  type SavedSupplier,
} from './moving-in';
export { bookReceipt, type ArrivingReceipt } from './receiving';
export { reverseReceipt } from './reversing';

export const purchasingArea: Area = {
  handlers: [
    handle(api.receiveStock, receiveStock),
    handle(api.findUnitsOnFile, findUnitsOnFile),
    handle(api.returnToSupplier, returnToSupplier),
    handle(api.listStockReceipts, listReceipts),
    handle(api.getStockReceipt, getReceipt),
    handle(api.listStockReceiptLines, listReceiptLines),
    handle(api.correctReceiptLine, correctLine),
    handle(api.correctReceiptSupplier, correctSupplier),
    handle(api.reverseStockReceipt, reverseOwnReceipt),
    handle(api.listSuppliers, listSuppliers),
    handle(api.getSupplier, getSupplier),
    handle(api.createSupplier, createSupplier),
    handle(api.updateSupplier, updateSupplier),
    handle(api.getStatement, getStatement),
    handle(api.settleWithSupplier, settleWithSupplier),
    handle(api.reverseSettlement, reverseSettlement),
  ],
  checks: purchasingChecks,
  constraints: { supplier_name: 'supplier_name_taken' },
};
