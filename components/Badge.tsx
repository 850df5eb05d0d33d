import { View } from '@tamagui/core';
import { Text } from '@/components/Text';

const TONES = {
  neutral: { background: 'raised', text: 'muted' },
  accent: { background: 'accent', text: 'onAccent' },
  accentSoft: { background: 'accentSoft', text: 'accentText' },
  warning: { background: 'warningSoft', text: 'warning' },
} as const;

export type BadgeTone = keyof typeof TONES;

export interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { background, text } = TONES[tone];
  return (
    <View
      backgroundColor={background}
      borderRadius={12}
      paddingHorizontal={8}
      paddingVertical={2}
      maxWidth="100%"
    >
      <Text variant="smallStrong" color={text}>
        {label}
      </Text>
    </View>
  );
}
