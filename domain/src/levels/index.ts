export * from './levelChange';
export * from './levelHistory';
export * from './matchLevels';
