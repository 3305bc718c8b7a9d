export { SampleCodes, type SampleCode } from './SampleCodes';
export { ScanField, type ScanFieldProps } from './ScanField';
export { ScanSheet, type ScanSheetProps } from './ScanSheet';
export { useGoodsSamples, useNewImeiSamples, usePaymentSamples } from './useSamples';
export { Viewfinder } from './Viewfinder';
