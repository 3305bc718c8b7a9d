export { CarrierScreen as default } from '@/areas/carriers';
