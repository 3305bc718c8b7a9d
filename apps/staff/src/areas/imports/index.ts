export { ExportButton } from './ExportButton';
export { ExportsScreen } from './ExportsScreen';
export { PATIENTLY, saveDownload, saveList, saveTemplate, uploadChosenFile } from './files';
export { ImportScreen } from './ImportScreen';
export { ImportsScreen } from './ImportsScreen';
