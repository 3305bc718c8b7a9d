export { Tags as default } from '@/areas/customers';
