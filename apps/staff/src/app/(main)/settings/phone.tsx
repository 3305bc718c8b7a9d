export { PhoneLinkScreen as default } from '@/areas/accounts';
