export { SupplierReturn as default } from '@/areas/purchasing';
