export { UnusedProducts as default } from '@/areas/catalog';
