export { ExportButton } from './ExportButton';
export { ExportsScreen } from './ExportsScreen';
export { ImportScreen } from './ImportScreen';
export { ImportsScreen } from './ImportsScreen';
