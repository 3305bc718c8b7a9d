export { NewTransfer as default } from '@/areas/transfers';
