import { guarded } from '@/areas/accounts';
import { CustomersScreen } from './CustomersScreen';
import { PointsRuleScreen } from './PointsRuleScreen';
import { TagsScreen } from './TagsScreen';

export { CustomerField } from './CustomerField';
export { CustomerChoice, CustomerLink, useCustomerName } from './CustomerLink';
export { CustomerPicker, useCustomerRow } from './CustomerPicker';
export { CustomerScreen, type CustomerSection } from './CustomerScreen';
export { useSourceNames } from './names';
export { AudienceField, HeadCount } from './TagParts';
export { cardOf, useCustomerSearch } from './useCustomerSearch';

export const Customers = guarded('customers.view', CustomersScreen);
export const PointsSettings = guarded('marketing.configure', PointsRuleScreen);
export const Tags = guarded('customers.view', TagsScreen);
