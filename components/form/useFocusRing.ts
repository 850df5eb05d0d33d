import { useState } from 'react';

export const FOCUS_RING_WIDTH = 2;

/** Returns the props that draw a ring on a frame while its input has the focus. */
export function useFocusRing(hasError = false) {
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'accentText' : 'transparent';
  return {
    frameProps: {
      borderWidth: FOCUS_RING_WIDTH,
      borderColor: hasError ? 'danger' : focusColor,
    },
    inputProps: {
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
}
