export * from './dates';
export * from './faults';
export * from './faults/parse';
export * from './limits';
export * from './records';
export * from './sync';
export * from './time';
export * from './zone';
