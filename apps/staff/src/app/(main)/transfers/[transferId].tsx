export { Transfer as default } from '@/areas/transfers';
