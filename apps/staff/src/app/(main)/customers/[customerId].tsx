export { CustomerPage as default } from '@/shell/CustomerPage';
