export type { NamedFile } from './contract';
export { pickFile } from './pick';
export { saveFile } from './save';
