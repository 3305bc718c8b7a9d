export { ExportsScreen as default } from '@/areas/imports';
