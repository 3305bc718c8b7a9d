export { Suppliers as default } from '@/areas/purchasing';
