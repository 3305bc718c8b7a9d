export { PriceScreen as default } from '@/areas/catalog';
