export { Stores as default } from '@/areas/accounts';
