export * from './goods';
export * from './money';
export * from './voids';
