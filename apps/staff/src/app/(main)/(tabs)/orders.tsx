export { Orders as default } from '@/areas/sales';
