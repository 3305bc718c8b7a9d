export { SubsidyClaims as default } from '@/areas/subsidies';
