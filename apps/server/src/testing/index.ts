export * from './midnight';
export * from './server';
export * from './shop';
export * from './subsidies';
export * from './trade';
