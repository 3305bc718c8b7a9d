export { TransferStep as default } from '@/areas/transfers';
