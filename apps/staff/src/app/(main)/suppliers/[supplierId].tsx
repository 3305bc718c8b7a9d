export { SupplierAccount as default } from '@/areas/purchasing';
