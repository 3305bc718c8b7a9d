import { guarded } from '@/areas/accounts';
import { MallSettingsScreen } from './MallSettingsScreen';
import { PosterScreen } from './PosterScreen';
import { PublishingScreen } from './PublishingScreen';

export { MallSignIn } from './MallSignIn';

export const Acquisition = guarded('customers.view', PosterScreen);
export const MallProducts = guarded('marketing.configure', PublishingScreen);
export const MallSetUp = guarded('marketing.configure', MallSettingsScreen);
