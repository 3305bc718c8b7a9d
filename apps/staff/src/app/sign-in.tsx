export { SignInScreen as default } from '@/areas/accounts';
