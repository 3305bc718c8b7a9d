export { Search as default } from '@/areas/search';
