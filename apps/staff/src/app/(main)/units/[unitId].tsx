export { UnitHistory as default } from '@/areas/stock';
