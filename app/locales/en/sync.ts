export const sync = { pending: 'pending sync' } as const;
