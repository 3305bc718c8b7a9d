export * from './api';
export * from './problems';
export * from './stocktake';
export * from './tally';
