import { guarded } from '@/areas/accounts';
import { ImportsScreen } from './ImportsScreen';

export { ExportButton } from './ExportButton';
export { ExportsScreen } from './ExportsScreen';
export { PATIENTLY, saveDownload, saveList, saveTemplate, uploadChosenFile } from './files';
export { ImportScreen } from './ImportScreen';

export const Imports = guarded('data.import', ImportsScreen);
