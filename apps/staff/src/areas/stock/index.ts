import { guarded } from '@/areas/accounts';
import { StockScreen } from './StockScreen';

export const Stock = guarded('stock.view', StockScreen);
