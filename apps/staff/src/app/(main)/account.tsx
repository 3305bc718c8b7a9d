export { AccountScreen as default } from '@/areas/accounts';
