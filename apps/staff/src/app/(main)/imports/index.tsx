export { ImportsScreen as default } from '@/areas/imports';
