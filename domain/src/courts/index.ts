export * from './blockRules';
export * from './bookingRules';
export * from './cancellationRules';
export * from './openingHours';
export * from './participants';
export * from './schemas';
export * from './slots';
export * from './types';
