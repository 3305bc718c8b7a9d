import { guarded } from '@/areas/accounts';
import { MovementsScreen } from './MovementsScreen';
import { StockScreen } from './StockScreen';
import { UnitScreen } from './UnitScreen';

export { StockDetail } from './StockDetail';
export { useUnitMatches } from './useUnitMatches';

export const Movements = guarded('stock.view', MovementsScreen);
export const Stock = guarded('stock.view', StockScreen);
export const UnitHistory = guarded('stock.view', UnitScreen);
