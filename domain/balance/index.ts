export * from './days';
export * from './figures';
export * from './target';
export * from './timesheet';
export * from './today';
export * from './year';
