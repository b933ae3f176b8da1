export * from './absences';
export * from './common';
export * from './inbox';
export * from './people';
export * from './projects';
export * from './receipts';
export * from './time';
