export { printDirectly } from './direct';
export { pickPicture } from './pick-picture';
export { SvgPicture } from './SvgPicture';
export { printBySystem, printPage, shareAsImage } from './system';
export { takePicture } from './take-picture';
