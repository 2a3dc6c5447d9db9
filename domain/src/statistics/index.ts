export * from './areaToImprove';
export * from './breakdowns';
export * from './results';
export * from './scoreFacts';
export * from './types';
