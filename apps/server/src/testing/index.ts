export * from './server';
export * from './shop';
