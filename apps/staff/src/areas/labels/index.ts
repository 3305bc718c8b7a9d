export { PrintLabelsButton } from './PrintLabelsButton';
