export { TemplateEditor as default } from '@/areas/printing';
