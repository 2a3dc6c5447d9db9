export * from './buildSeason';
export * from './fixtures';
export * from './movement';
export * from './roundRobin';
export * from './schemas';
export * from './seeding';
export * from './types';
export * from './validation';
