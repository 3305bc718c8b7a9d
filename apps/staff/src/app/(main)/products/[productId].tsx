export { ProductEditor as default } from '@/areas/catalog';
