export { HomeScreen as default } from '@/areas/home';
