import { styled, View } from '@tamagui/core';
import { CARD_RADIUS, GUTTER } from '@/theme/metrics';

export const Card = styled(View, {
  backgroundColor: 'surface',
  borderRadius: CARD_RADIUS,
  paddingHorizontal: GUTTER,
  paddingVertical: GUTTER,
});
