export { Deposits as default } from '@/areas/deposits';
