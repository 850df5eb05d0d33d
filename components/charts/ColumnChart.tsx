import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { FittedText } from '@/components/FittedText';
import { Text } from '@/components/Text';
import { joinLabels } from '@/lib/text';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

const MAX_BAR_WIDTH = 60;
const BAR_WIDTH_RATIO = 0.64;
/** Keeps a small non-zero value visible next to a large one. */
const MIN_BAR_HEIGHT = 4;
const VALUE_FONT_SIZE = 13;

interface Column {
  key: string;
  value: number;
  color: string;
  label: string;
  /** For screen readers only. */
  description?: string;
  /** Shown above the bar. */
  valueLabel?: string;
  onPress: () => void;
}

interface ColumnChartProps {
  columns: Column[];
  width: number;
  maxBarHeight: number;
}

export function ColumnChart({ columns, width, maxBarHeight }: ColumnChartProps) {
  const { fontScale } = useWindowDimensions();
  const hasValueLabels = columns.some(({ valueLabel }) => valueLabel !== undefined);
  const plotHeight =
    maxBarHeight + (hasValueLabels ? VALUE_FONT_SIZE * 1.7 * fontScale : 0);
  const columnWidth = width / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const maxValue = Math.max(...columns.map(({ value }) => value));

  const getBarHeight = (value: number) =>
    value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (value / maxValue) * maxBarHeight);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Canvas style={{ width, height: plotHeight }}>
          {columns.map(({ key, value, color }, index) => (
            <RoundedRect
              key={key}
              x={index * columnWidth + (columnWidth - barWidth) / 2}
              y={plotHeight - getBarHeight(value)}
              width={barWidth}
              height={getBarHeight(value)}
              r={Math.min(8, barWidth / 4)}
              color={color}
            />
          ))}
        </Canvas>
      </View>
      {columns.map(({ key, value, label, valueLabel, description, onPress }) => (
        <Touchable
          key={key}
          label={joinLabels(label, valueLabel, description)}
          onPress={onPress}
          style={styles.column}
        >
          <Text
            variant="small"
            textAlign="center"
            numberOfLines={2}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {label}
          </Text>
          <View style={[styles.plot, { height: plotHeight }]}>
            {valueLabel !== undefined && (
              <View style={{ marginBottom: getBarHeight(value) + 4 }}>
                <FittedText fontSize={VALUE_FONT_SIZE} maxWidth={columnWidth}>
                  {valueLabel}
                </FittedText>
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  // Reversed, so that a column's label precedes its value in reading order.
  column: {
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: 4,
  },
  plot: { alignItems: 'center', justifyContent: 'flex-end' },
});
