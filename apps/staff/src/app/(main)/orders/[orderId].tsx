export { OrderDetail as default } from '@/areas/sales';
