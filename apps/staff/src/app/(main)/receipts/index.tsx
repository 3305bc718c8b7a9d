export { StockReceipts as default } from '@/areas/purchasing';
