export { StorePickerScreen as default } from '@/areas/accounts';
