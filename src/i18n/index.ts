export * from './errorMessages';
export * from './instance';
