export { NewCommissionRule as default } from '@/areas/commission';
