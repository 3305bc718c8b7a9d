export { Balances as default } from '@/areas/balances';
