export { Products as default } from '@/areas/catalog';
