export { Movements as default } from '@/areas/stock';
