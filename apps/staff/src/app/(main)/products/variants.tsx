export { Variants as default } from '@/areas/catalog';
