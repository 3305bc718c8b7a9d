export { Sell as default } from '@/areas/sales';
