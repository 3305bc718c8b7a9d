export { DepositDetail as default } from '@/areas/deposits';
