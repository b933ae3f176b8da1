export * from './admitEntry';
export * from './admitPresence';
export * from './otherVersion';
export * from './protocol';
export * from './resources';
export * from './versions';
