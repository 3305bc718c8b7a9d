export { RecoverScreen as default } from '@/areas/accounts';
