import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { ColorToken } from '@/theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
}: IconProps) {
  const colors = useColors();
  return <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
