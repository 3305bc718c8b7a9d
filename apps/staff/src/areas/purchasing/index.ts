import { guarded } from '@/areas/accounts';
import { ReceiptScreen } from './receipts/ReceiptScreen';
import { ReceiptsScreen } from './receipts/ReceiptsScreen';
import { ReceivingScreen } from './receiving/ReceivingScreen';
import { SupplierReturnScreen } from './returning/SupplierReturnScreen';
import { SupplierScreen } from './suppliers/SupplierScreen';
import { SuppliersScreen } from './suppliers/SuppliersScreen';

export { ReasonSheet } from './ReasonSheet';
export { SupplierChoice, type ChosenSupplier } from './suppliers/SupplierChoice';

export const Receiving = guarded('stock.receive', ReceivingScreen);
export const StockReceiptDetail = guarded('stock.receive', ReceiptScreen);
export const StockReceipts = guarded('stock.receive', ReceiptsScreen);
export const SupplierReturn = guarded('purchasing.manage', SupplierReturnScreen);
// Both those who buy and those who pay have this permission.
export const SupplierAccount = guarded('cost.view', SupplierScreen);
export const Suppliers = guarded('cost.view', SuppliersScreen);
