export { NewCampaign as default } from '@/areas/coupons';
