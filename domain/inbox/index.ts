export * from './messages';
export * from './todos';
