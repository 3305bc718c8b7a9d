import { guarded } from '@/areas/accounts';
import { AlipaySettingsScreen } from './AlipaySettingsScreen';

export { useFailureAdvice, useMethodNames } from './names';

export const AlipaySettings = guarded('payments.configure', AlipaySettingsScreen);
