export { Flags as default } from '@/areas/sales';
