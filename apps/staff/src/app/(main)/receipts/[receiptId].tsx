export { StockReceiptDetail as default } from '@/areas/purchasing';
