export { HomeScreen } from './HomeScreen';
export { useMenu } from './menu';
export { MoreScreen } from './MoreScreen';
export { SettingsScreen } from './SettingsScreen';
