export const defaultServerAddress: string = process.env.EXPO_PUBLIC_API_URL ?? '';
export const canChooseServer: boolean = true;
