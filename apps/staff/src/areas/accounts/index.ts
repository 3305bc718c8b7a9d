import { guarded } from './guarded';
import { DevicesScreen } from './settings/DevicesScreen';
import { RolesScreen } from './settings/RolesScreen';
import { StaffScreen } from './settings/StaffScreen';
import { StoresScreen } from './settings/StoresScreen';

export { AccountScreen } from './AccountScreen';
export { guarded } from './guarded';
export { LoopbackNotice, PageCode, useOutsideAddress } from './OutsideAddress';
export { PinSheet, useColleaguesHere } from './PinSheet';
export { PERMISSION_NAMES } from './settings/permission-names';
export { PhoneLinkScreen } from './settings/PhoneLinkScreen';
export { CreateCompanyScreen } from './sign-in/CreateCompanyScreen';
export { RecoverScreen } from './sign-in/RecoverScreen';
export { SignInScreen } from './sign-in/SignInScreen';
export { StorePickerScreen } from './StorePickerScreen';

export const Devices = guarded('devices.manage', DevicesScreen);
export const Roles = guarded('roles.manage', RolesScreen);
export const Staff = guarded('staff.passwords', StaffScreen);
export const Stores = guarded('stores.manage', StoresScreen);
