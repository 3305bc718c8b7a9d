import { guarded } from '@/areas/accounts';
import { StocktakeScreen } from './StocktakeScreen';
import { StocktakesScreen } from './StocktakesScreen';

export const StocktakeDetail = guarded('stock.view', StocktakeScreen);
export const Stocktakes = guarded('stock.count', StocktakesScreen);
