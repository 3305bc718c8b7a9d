export { Templates as default } from '@/areas/printing';
