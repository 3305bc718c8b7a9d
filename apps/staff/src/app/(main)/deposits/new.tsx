export { NewDeposit as default } from '@/areas/deposits';
