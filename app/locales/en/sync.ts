export const sync = {
  pending: 'pending sync',
  refusedBecause: 'Not synced: {{reason}}',
  firstPull: {
    title: 'Fetching your data',
    message: 'This happens once. After that the app also works offline.',
  },
  problem: {
    unreachable: "Can't reach the server. The app keeps trying.",
    storage_failed: 'This device could not store your data. Free some space.',
  },
} as const;
