export * from './format';
export * from './matchScore';
export * from './setScore';
export * from './types';
