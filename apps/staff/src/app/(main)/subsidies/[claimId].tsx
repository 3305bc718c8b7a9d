export { SubsidyClaimDetail as default } from '@/areas/subsidies';
