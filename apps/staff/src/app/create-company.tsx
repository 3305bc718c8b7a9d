export { CreateCompanyScreen as default } from '@/areas/accounts';
