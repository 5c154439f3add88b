/** A phone has no reload, and its Back goes through the navigator. */
export function useBrowserGuard(_mustAsk: () => boolean): void {}
