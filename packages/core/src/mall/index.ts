export * from './api';
export * from './poster';
export * from './problems';
