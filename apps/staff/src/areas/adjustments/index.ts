import { guarded } from '@/areas/accounts';
import { AdjustmentScreen } from './AdjustmentScreen';
import { AdjustmentsScreen } from './AdjustmentsScreen';
import { NewAdjustmentScreen } from './NewAdjustmentScreen';

export const Adjustment = guarded('stock.view', AdjustmentScreen);
export const Adjustments = guarded('stock.count', AdjustmentsScreen);
export const NewAdjustment = guarded('stock.count', NewAdjustmentScreen);
