export const more = { title: 'More', work: 'Your work', app: 'This app', version: 'Version {{version}}' } as const;
