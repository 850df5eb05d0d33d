import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/button/IconButton';
import { Touchable } from '@/components/button/Touchable';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { addMonths, isValidMonth } from '@/lib/dates';
import type { IsoMonth } from '@/lib/model';
import { joinLabels } from '@/lib/text';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/metrics';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
  onLabelPress?: () => void;
}

export function PeriodStepper({
  unit,
  month,
  onChange,
  onLabelPress,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const stepMonths = unit === 'year' ? 12 : 1;
  const previousMonth = addMonths(month, -stepMonths);
  const nextMonth = addMonths(month, stepMonths);
  const label = formatDate(month, unit === 'year' ? 'year' : 'shortMonthYear');
  const labelText = (
    <Text variant="controlStrong" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
      {label}
    </Text>
  );

  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      backgroundColor="raised"
      borderRadius={MIN_TOUCH_SIZE / 2}
    >
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous.${unit}`)}
        disabled={!isValidMonth(previousMonth)}
        onPress={() => onChange(previousMonth)}
      />
      {onLabelPress ? (
        <Touchable
          label={joinLabels(label, t('common.chooseMonth'))}
          onPress={onLabelPress}
          style={styles.label}
        >
          {labelText}
        </Touchable>
      ) : (
        labelText
      )}
      <IconButton
        icon={ChevronRight}
        label={t(`common.next.${unit}`)}
        disabled={!isValidMonth(nextMonth)}
        onPress={() => onChange(nextMonth)}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
