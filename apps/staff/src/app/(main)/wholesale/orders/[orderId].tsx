export { WholesaleOrder as default } from '@/areas/wholesale';
