export { PriceProtections as default } from '@/areas/price-protection';
