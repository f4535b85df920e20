import en from './en.json';

export const CATALOGS = { en };
