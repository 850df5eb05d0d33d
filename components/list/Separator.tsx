import { styled, View } from '@tamagui/core';

export const Separator = styled(View, { height: 1, backgroundColor: 'hairline' });
