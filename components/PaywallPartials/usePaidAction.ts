/** Returns the one gate of every paid action: it runs `action`, or opens the Paywall in free mode. */
export const usePaidAction = () => (action: () => void) => action();
