import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';

export function Separator({ inset }: { inset?: number }) {
  const colors = useColors();
  return (
    <View
      style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.hairline }}
    />
  );
}
