import { XStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { ColorDot } from '@/components/ColorDot';
import { Icon } from '@/components/Icon';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import type { Slice } from '@/features/analysis/useBreakdown';
import { joinLabels } from '@/lib/text';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

export function SliceRow({ slice, children }: { slice: Slice; children?: ReactNode }) {
  return (
    <Touchable
      label={joinLabels(slice.label, slice.shareLabel, slice.valueLabel)}
      onPress={slice.onPress}
    >
      <XStack minHeight={MIN_TOUCH_SIZE} alignItems="center" gap={10} paddingVertical={4}>
        <ColorDot color={slice.color} size={10} />
        <SplitRow flex={1}>
          <Text flexShrink={1}>
            {slice.label} <Text variant="caption">{slice.shareLabel}</Text>
          </Text>
          <Text variant="bodyStrong" style={styles.amount}>
            {slice.valueLabel}
          </Text>
        </SplitRow>
        <Icon icon={ChevronRight} size={16} />
      </XStack>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ amount: { marginLeft: 'auto' } });
