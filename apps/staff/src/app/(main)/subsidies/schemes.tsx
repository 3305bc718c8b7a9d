export { SubsidySchemes as default } from '@/areas/subsidies';
