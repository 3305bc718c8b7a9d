import { guarded } from '@/areas/accounts';
import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';

export const BillDetail = guarded('payments.reconcile', BillScreen);
export const Bills = guarded('payments.reconcile', BillsScreen);
