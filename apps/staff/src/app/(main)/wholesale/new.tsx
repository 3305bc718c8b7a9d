export { NewWholesaleOrder as default } from '@/areas/wholesale';
