export * from './permissions';
export * from './sessions';
export * from './staff';
export * from './devices';
