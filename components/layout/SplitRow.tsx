import { styled, View } from '@tamagui/core';

/** Puts two children at opposite ends, or on separate lines when they do not fit. */
export const SplitRow = styled(View, {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
  justifyContent: 'space-between',
  columnGap: 8,
  rowGap: 2,
});
