export * from './entries';
export * from './format';
export * from './presence';
export * from './timer';
