// A closed page runs nothing, and the sync loop of a hidden one keeps polling.
export const defineBackgroundTask: (work: () => Promise<void>) => void = () => undefined;

export const enableBackgroundTask: (enabled: boolean) => Promise<void> = async () => undefined;
