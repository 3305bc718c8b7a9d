export { CarriersScreen as default } from '@/areas/carriers';
