import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TILE_ICONS } from '@/components/expense/tileIcons';
import { Icon } from '@/components/Icon';
import type { Mark } from '@/data/presetCatalog';
import tileGlyphs from '@/data/tileGlyphs.json';
import { useColors } from '@/hooks/useColors';

type TileProps = Mark & { size: number };

function Glyph({ type, value, size }: TileProps) {
  const colors = useColors();
  const glyphSize = Math.round(size * 0.52);

  if (type === 'icon') {
    const icon = TILE_ICONS[value];
    return icon && <Icon icon={icon} color="onMark" size={glyphSize} />;
  }
  const paths: Record<string, string> = tileGlyphs[type];
  return (
    <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
      <Path d={paths[value]} fill={colors.onMark} />
    </Svg>
  );
}

export const Tile = memo(function Tile(props: TileProps) {
  const { size, color } = props;
  const frame = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View aria-hidden style={[styles.tile, frame, { backgroundColor: color }]}>
      <Glyph {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
