export { Repricing as default } from '@/areas/catalog';
