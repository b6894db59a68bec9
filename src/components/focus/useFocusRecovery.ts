/** On phones, the screen reader moves on by itself when the focused view disappears. */
export const useFocusRecovery: () => void = () => undefined;
