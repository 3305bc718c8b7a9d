export { CameraScanner } from './CameraScanner';
export type { CameraFault } from './camera-settings';
export { readCodesFromPhoto } from './photo';
export { useScannerGun } from './useScannerGun';
export { useLatest } from './useLatest';
