// No backup carries a site's storage to another browser.
export const deviceId = async (): Promise<string | undefined> => undefined;
