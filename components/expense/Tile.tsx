import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Mark } from '@/data/presetCatalog';
import tileGlyphs from '@/data/tileGlyphs.json';
import { useColors } from '@/hooks/useColors';

interface TileProps extends Mark {
  size: number;
  isDimmed?: boolean;
}

/** Every glyph is a single path, so a recycled row updates its tile without remounting. */
export const Tile = memo(function Tile({
  type,
  value,
  color,
  size,
  isDimmed,
}: TileProps) {
  const { onMark } = useColors();
  const paths: Record<string, string> = tileGlyphs[type];
  const isOutline = type === 'icon';
  const glyphSize = Math.round(size * 0.52);
  const frame = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isDimmed && styles.dimmed,
        { ...frame, backgroundColor: color },
      ]}
    >
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <Path
          d={paths[value]}
          fill={isOutline ? 'none' : onMark}
          stroke={isOutline ? onMark : 'none'}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.45 },
});
