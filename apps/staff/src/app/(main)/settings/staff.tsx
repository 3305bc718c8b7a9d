export { Staff as default } from '@/areas/accounts';
