export { ReceiptPreview as default } from '@/areas/printing';
