export { Stock as default } from '@/areas/stock';
