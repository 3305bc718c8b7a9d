export { Transfers as default } from '@/areas/transfers';
