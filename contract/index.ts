export * from './box';
export * from './enums';
export * from './errors';
export * from './hints';
export * from './languages';
export * from './limits';
export * from './reply';
export * from './scoring';
