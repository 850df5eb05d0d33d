import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { useColors } from '@/hooks/useColors';
import type { ColorToken } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface IconButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
  icon: LucideIcon;
  color?: ColorToken;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  color = 'text',
  isFilled = false,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isFilled && { backgroundColor: colors.raised }]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
