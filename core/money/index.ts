export * from './exact';
export * from './format';
export * from './parse';
export * from './words';
