import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import { PillButton } from '@/components/button/PillButton';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';

const TONES = {
  neutral: { background: 'surface', icon: 'muted', message: 'muted' },
  good: { background: 'surface', icon: 'good', message: 'muted' },
  accent: { background: 'accentSoft', icon: 'accentText', message: 'accentText' },
  warning: { background: 'warningSoft', icon: 'warning', message: 'warning' },
  danger: { background: 'dangerSoft', icon: 'danger', message: 'danger' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon, title, message, action }: NoticeProps) {
  const tokens = TONES[tone];
  return (
    <Card
      role={tone === 'danger' ? 'alert' : undefined}
      flexDirection="row"
      alignItems="center"
      gap={12}
      paddingVertical={12}
      backgroundColor={tokens.background}
    >
      <Icon icon={icon} color={tokens.icon} size={22} />
      <SplitRow flex={1} rowGap={8}>
        <View flexGrow={1} flexShrink={1} flexBasis={156} gap={1}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color={tokens.message}>
            {message}
          </Text>
        </View>
        {action && <PillButton tone="surface" {...action} />}
      </SplitRow>
    </Card>
  );
}
