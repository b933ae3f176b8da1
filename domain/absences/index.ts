export * from './account';
export * from './admitAbsence';
export * from './calendar';
export * from './preview';
export * from './requests';
