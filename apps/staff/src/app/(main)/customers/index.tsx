export { Customers as default } from '@/areas/customers';
