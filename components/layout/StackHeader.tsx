import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { GRID_MAX_FONT_SCALE, GUTTER, MIN_TOUCH_SIZE } from '@/theme/metrics';

/** Equal on both sides, which centres the title. */
const SIDE_MIN_WIDTH = 68;

interface StackHeaderProps {
  title?: string;
  /** Replaces "Back" and its chevron on a modal screen. */
  dismissLabel?: string;
  children?: ReactNode;
}

export function StackHeader({ title, dismissLabel, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backLabel = dismissLabel ?? t('common.back');

  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      gap={8}
      paddingHorizontal={GUTTER}
      paddingTop={4}
      paddingBottom={10}
    >
      <Touchable
        label={backLabel}
        onPress={() => navigation.goBack()}
        style={styles.back}
      >
        {dismissLabel === undefined && <Icon icon={ChevronLeft} size={22} />}
        <Text color="muted" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          {backLabel}
        </Text>
      </Touchable>
      {title !== undefined && (
        <Text
          variant="headline"
          role="heading"
          aria-level={1}
          flex={1}
          textAlign="center"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {title}
        </Text>
      )}
      <View minWidth={SIDE_MIN_WIDTH} alignItems="flex-end">
        {children}
      </View>
    </XStack>
  );
}

const styles = StyleSheet.create({
  back: {
    minWidth: SIDE_MIN_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
