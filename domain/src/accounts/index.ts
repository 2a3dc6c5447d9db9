export * from './passwordReset';
export * from './schemas';
