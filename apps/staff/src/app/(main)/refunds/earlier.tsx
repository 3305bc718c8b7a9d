export { EarlierSale as default } from '@/areas/returns';
