export { Receiving as default } from '@/areas/purchasing';
