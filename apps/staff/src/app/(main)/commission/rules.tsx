export { CommissionRules as default } from '@/areas/commission';
