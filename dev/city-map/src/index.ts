export * from './projection.ts';
export * from './scene.ts';
