export { Refunds as default } from '@/areas/returns';
