export { PriceHistoryScreen as default } from '@/areas/catalog';
