export { Devices as default } from '@/areas/accounts';
