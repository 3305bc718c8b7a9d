export { Printers as default } from '@/areas/printing';
