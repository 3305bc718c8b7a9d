export { Stocktakes as default } from '@/areas/stocktakes';
