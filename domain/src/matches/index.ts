export * from './confirmation';
export * from './duplicates';
export * from './history';
export * from './players';
export * from './schemas';
export * from './status';
export * from './types';
export * from './validation';
