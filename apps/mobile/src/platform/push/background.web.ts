// A browser gives a closed page neither time to run nor its location.
export const canFollow: boolean = false;

export async function scheduleRefresh(): Promise<void> {}
export const isFollowing = async (): Promise<boolean> => false;
export async function startFollowing(): Promise<void> {}
export async function resumeFollowing(): Promise<void> {}
export async function stopFollowing(): Promise<void> {}
