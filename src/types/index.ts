export * from './comparison';
export * from './photo';
export * from './plan';
export * from './settings';
