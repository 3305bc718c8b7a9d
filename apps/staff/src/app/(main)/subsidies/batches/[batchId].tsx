export { SubsidyBatchDetail as default } from '@/areas/subsidies';
