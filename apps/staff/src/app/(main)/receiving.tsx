export { Receiving as default } from '@/areas/stock';
