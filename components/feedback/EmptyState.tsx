import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { BRAND_MARK_PATH } from '@/theme/brandMark';

function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={BRAND_MARK_PATH} fill={colors.accent} />
    </Svg>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** Defaults to the app's mark. */
  icon?: LucideIcon;
  /** Keeps the buttons visible above an open keyboard or on a short screen. */
  isCompact?: boolean;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  isCompact,
  children,
}: EmptyStateProps) {
  const illustrationSize = isCompact ? 64 : 124;
  return (
    <View
      alignItems="center"
      alignSelf="center"
      width="100%"
      maxWidth={310}
      paddingTop={isCompact ? 12 : 32}
      gap={8}
    >
      <View
        width={illustrationSize}
        height={illustrationSize}
        borderRadius={illustrationSize / 2}
        marginBottom={10}
        backgroundColor="accentSoft"
        alignItems="center"
        justifyContent="center"
      >
        {icon ? (
          <Icon icon={icon} color="accentText" size={illustrationSize * 0.42} />
        ) : (
          <BrandMark size={illustrationSize * 0.65} />
        )}
      </View>
      <Text variant="subtitle" role="heading" aria-level={2} textAlign="center">
        {title}
      </Text>
      <Text color="muted" textAlign="center" style={styles.message}>
        {message}
      </Text>
      <View alignSelf="stretch" gap={10} marginTop={14}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ message: { maxWidth: 270 } });
