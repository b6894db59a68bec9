/** On phones, the navigator and `Modal` handle the Back key themselves. */
export const useBrowserBack: (onBack: (() => void) | undefined) => void = () => undefined;
