import { useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { formatAmountInput } from '@/lib/amountInput';

/** Returns the input props that add thousands separators while the user types. */
export function useAmountInput(
  value: string,
  onChange: (text: string) => void,
  allowsDecimals: boolean
) {
  const isAllSelectedRef = useRef(false);

  return {
    value,
    inputMode: allowsDecimals ? 'decimal' : 'numeric',
    onSelectionChange: ({ nativeEvent: { selection } }) => {
      isAllSelectedRef.current = selection.end - selection.start === value.length;
    },
    onChangeText: (text) => {
      // Pasting `9,99` over `9,990` must not be read as deleting the last digit.
      const previousText = isAllSelectedRef.current ? '' : value;
      isAllSelectedRef.current = false;
      onChange(formatAmountInput(previousText, text));
    },
  } satisfies TextInputProps;
}
