export { SubsidyBatches as default } from '@/areas/subsidies';
