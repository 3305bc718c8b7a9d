export { MallProducts as default } from '@/areas/mall';
