/** A phone shows its splash screen instead. */
export function useKeptPreview(): void {}
export function useEndOfPreview(): void {}
