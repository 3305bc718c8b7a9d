export { NewPriceProtection as default } from '@/areas/price-protection';
