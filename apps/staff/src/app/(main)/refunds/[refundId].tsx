export { RefundDetail as default } from '@/areas/returns';
