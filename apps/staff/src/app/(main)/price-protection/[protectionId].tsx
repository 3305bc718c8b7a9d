export { PriceProtectionDetail as default } from '@/areas/price-protection';
