import { guarded } from '@/areas/accounts';
import { PrintersScreen } from './PrintersScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplatesScreen } from './TemplatesScreen';

export const Printers = guarded('printers.manage', PrintersScreen);
export const ReceiptPreview = guarded('sales.view', ReceiptScreen);
export const TemplateEditor = guarded('templates.edit', TemplateEditorScreen);
export const Templates = guarded('templates.edit', TemplatesScreen);

export { SlipPreview } from './SlipPreview';
export { SlipSheet } from './SlipSheet';
export { usePrinting } from './usePrinting';
