export { MallSetUp as default } from '@/areas/mall';
