export { CampaignDetail as default } from '@/areas/coupons';
