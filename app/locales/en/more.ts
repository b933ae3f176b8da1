export const more = { title: 'More', version: 'Version {{version}}' } as const;
