export { ImportScreen as default } from '@/areas/imports';
