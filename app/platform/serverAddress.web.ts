export const defaultServerAddress: string = window.location.origin;
export const canChooseServer: boolean = false;
