export { Bills as default } from '@/areas/reconciliation';
