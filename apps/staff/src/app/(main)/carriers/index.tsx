export { Carriers as default } from '@/areas/carriers';
