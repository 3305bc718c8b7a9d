export { Acquisition as default } from '@/areas/mall';
