import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { BUTTON_TONES, type ButtonTone } from '@/components/button/tones';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { CONTROL_RADIUS, GUTTER } from '@/theme/metrics';

interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: ButtonTone;
  disabled?: boolean;
}

export function Button({ tone = 'primary', ...touchableProps }: ButtonProps) {
  const colors = useColors();
  const { background, text } = BUTTON_TONES[tone];
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Text variant="button" color={text} textAlign="center">
        {touchableProps.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
  },
});
