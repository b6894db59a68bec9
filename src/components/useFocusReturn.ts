/** On phones, the navigator and the overlay hosts restore the accessibility focus themselves. */
export const useFocusReturn: (isEnabled: boolean) => void = () => undefined;
