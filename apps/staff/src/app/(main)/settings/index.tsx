export { SettingsScreen as default } from '@/areas/home';
