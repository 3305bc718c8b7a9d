export { Imports as default } from '@/areas/imports';
