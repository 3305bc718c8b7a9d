import { guarded } from '@/areas/accounts';
import { CampaignScreen } from './CampaignScreen';
import { CampaignsScreen } from './CampaignsScreen';
import { NewCampaignScreen } from './NewCampaignScreen';

export { CampaignPicker } from './CampaignPicker';
export { CustomerCoupons } from './CustomerCoupons';
export { useTermsText } from './wording';

export const CampaignDetail = guarded('coupons.send', CampaignScreen);
export const Campaigns = guarded('coupons.send', CampaignsScreen);
export const NewCampaign = guarded('coupons.create', NewCampaignScreen);
