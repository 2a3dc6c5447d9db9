export * from './accounts/schemas';
export * from './common/errors';
export * from './common/names';
export * from './common/schemas';
export * from './common/types';
export * from './groups';
export * from './matches';
export * from './score';
