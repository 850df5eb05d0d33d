import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import type { ColorToken } from '@/theme/colors';

export interface RowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Colours the icon and the label. */
  tint?: ColorToken;
  /** Shown opposite the label, or below it when there is no room. */
  children?: ReactNode;
  /** Always at the end of the row. */
  accessory?: ReactNode;
}

/** The layout of a grouped row. It is not interactive by itself. */
export function Row(props: RowProps) {
  const { label, description, icon, leading, tint, children, accessory } = props;
  return (
    <XStack
      minHeight={52}
      alignItems="center"
      gap={10}
      paddingVertical={description === undefined ? 7 : 10}
    >
      {icon ? <Icon icon={icon} color={tint} /> : leading}
      <View flex={1} gap={1}>
        <SplitRow>
          <Text color={tint ?? 'text'} flexShrink={1}>
            {label}
          </Text>
          {children}
        </SplitRow>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {accessory}
    </XStack>
  );
}
