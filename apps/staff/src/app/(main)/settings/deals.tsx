export { DealSettings as default } from '@/areas/deals';
