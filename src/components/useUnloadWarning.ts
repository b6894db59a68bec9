/** A phone app cannot ask before it is closed. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => undefined;
