export { MoreScreen as default } from '@/areas/home';
