import { guarded } from '@/areas/accounts';
import { ReceivingScreen } from './ReceivingScreen';
import { StockScreen } from './StockScreen';

export const Receiving = guarded('stock.receive', ReceivingScreen);
export const Stock = guarded('stock.view', StockScreen);
