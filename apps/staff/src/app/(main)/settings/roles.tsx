export { Roles as default } from '@/areas/accounts';
