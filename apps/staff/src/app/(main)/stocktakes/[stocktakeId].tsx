export { StocktakeDetail as default } from '@/areas/stocktakes';
