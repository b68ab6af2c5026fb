export * from './addresses.ts';
export * from './generate-drive.ts';
export * from './order-builders.ts';
export * from './pricing-builders.ts';
export * from './user-builders.ts';
