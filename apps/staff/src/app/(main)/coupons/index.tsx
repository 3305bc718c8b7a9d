export { Campaigns as default } from '@/areas/coupons';
