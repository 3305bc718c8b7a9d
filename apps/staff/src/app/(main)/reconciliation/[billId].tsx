export { BillDetail as default } from '@/areas/reconciliation';
