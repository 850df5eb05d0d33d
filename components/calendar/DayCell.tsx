import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { Touchable } from '@/components/button/Touchable';
import { DayDots } from '@/components/calendar/DayDots';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getDayOfMonth } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';
import { joinLabels } from '@/lib/text';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/metrics';

/** A seventh, rounded down so that floating-point error cannot wrap Saturday. */
export const DAY_WIDTH_PERCENT = 14.28;
export const MAX_DOT_COUNT = 3;
export const MARKED_CELL_HEIGHT = 55;
const CIRCLE_SIZE = 34;

export interface DayMarks {
  paymentCount: number;
  /** At most `MAX_DOT_COUNT`. */
  dotColors: string[];
}

interface DayCellProps {
  date: IsoDate;
  isSelected: boolean;
  disabled: boolean;
  marks?: DayMarks;
  onSelect: (date: IsoDate) => void;
}

function DayCellView({ date, isSelected, disabled, marks, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useDateFormat();
  const isToday = useToday() === date;
  const day = getDayOfMonth(date);
  const count = marks?.paymentCount ?? 0;
  const hiddenCount = count - MAX_DOT_COUNT;
  const unselectedColor = isToday ? 'accentText' : 'text';
  const label = joinLabels(
    String(day),
    formatDate(date, 'weekdayMonthDay'),
    isToday && t('common.today'),
    count > 0 && t('common.paymentCount', { count })
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, marks && styles.markedCell]}
    >
      <View
        style={[
          styles.circle,
          isToday && !isSelected && { borderWidth: 1.5, borderColor: colors.accentText },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          variant={isToday || isSelected ? 'bodyStrong' : undefined}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {day}
        </Text>
      </View>
      {marks && count > 0 && <DayDots colors={marks.dotColors} />}
      {hiddenCount > 0 && (
        <Text
          variant="smallStrong"
          color="muted"
          allowFontScaling={false}
          style={styles.hiddenCount}
        >{`+${hiddenCount}`}</Text>
      )}
    </Touchable>
  );
}

/** Compares `marks` by value, because it is recomputed on every render of the grid. */
function arePropsEqual(
  { marks: previousMarks, ...previous }: DayCellProps,
  { marks, ...current }: DayCellProps
): boolean {
  return (
    shallow(previous, current) &&
    previousMarks?.paymentCount === marks?.paymentCount &&
    shallow(previousMarks?.dotColors, marks?.dotColors)
  );
}

export const DayCell = memo(DayCellView, arePropsEqual);

const styles = StyleSheet.create({
  cell: {
    width: `${DAY_WIDTH_PERCENT}%`,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: 4,
  },
  markedCell: { minHeight: MARKED_CELL_HEIGHT, paddingTop: 2 },
  hiddenCount: { fontSize: 10, lineHeight: 11 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
