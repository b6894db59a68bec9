import { useState } from 'react';

/**
 * Returns `TextField` props that withhold `error` until the field loses the focus or the form is
 * submitted, because valid text passes through invalid states while it is typed.
 */
export function useDeferredError(error: string | undefined, hasSubmitted: boolean) {
  const [isFocused, setIsFocused] = useState(false);
  return {
    error: hasSubmitted || !isFocused ? error : undefined,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
