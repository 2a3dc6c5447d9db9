export * from './inviteCode';
export * from './permissions';
export * from './ranking';
export * from './schemas';
export * from './search';
export * from './types';
