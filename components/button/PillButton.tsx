import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/button/Touchable';
import { BUTTON_TONES, type ButtonTone } from '@/components/button/tones';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface PillButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
  tone?: ButtonTone;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function PillButton({
  tone = 'secondary',
  leadingIcon,
  trailingIcon,
  ...touchableProps
}: PillButtonProps) {
  const colors = useColors();
  const { background, text } = BUTTON_TONES[tone];
  return (
    <Touchable
      {...touchableProps}
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      {leadingIcon && <Icon icon={leadingIcon} color={text} size={16} />}
      <Text
        variant={tone === 'secondary' ? 'control' : 'controlStrong'}
        color={text}
        flexShrink={1}
      >
        {touchableProps.label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={text} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
