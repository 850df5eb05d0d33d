import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';

export const SEPARATOR_HEIGHT = 1;

export function Separator({ inset }: { inset?: number }) {
  const colors = useColors();
  return (
    <View
      style={{
        height: SEPARATOR_HEIGHT,
        marginHorizontal: inset,
        backgroundColor: colors.hairline,
      }}
    />
  );
}
