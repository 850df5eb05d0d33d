import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '@/components/button/IconButton';
import { FittedText } from '@/components/FittedText';
import { ChoiceGrid } from '@/components/form/ChoiceGrid';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateSettings } from '@/hooks/useWrite';
import { formatTime } from '@/lib/dateFormat';
import { padTwoDigits } from '@/lib/dates';
import { useSetting } from '@/store/householdContext';

interface TimePartGridProps {
  label: string;
  count: number;
  step: number;
  value: number;
  onSelect: (value: number) => void;
}

function TimePartGrid({ count, step, ...gridProps }: TimePartGridProps) {
  const choices = Array.from({ length: count }, (_, index) => ({
    value: index * step,
    label: padTwoDigits(index * step),
  }));
  return (
    <View gap={2}>
      <Text variant="captionStrong" color="muted">
        {gridProps.label}
      </Text>
      <ChoiceGrid {...gridProps} choices={choices} columnCount={6} />
    </View>
  );
}

export function ReminderTimeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [hour, setHour] = useState(useSetting('reminderHour'));
  const [minute, setMinute] = useState(useSetting('reminderMinute'));

  return (
    <Sheet title={t('reminders.time')} onClose={onClose}>
      <XStack alignItems="center" justifyContent="center">
        <IconButton
          isFilled
          icon={Minus}
          label={t('reminders.minuteEarlier')}
          disabled={minute === 0}
          onPress={() => setMinute(minute - 1)}
        />
        <View width={150} alignItems="center">
          <FittedText fontSize={36} maxWidth={140}>
            {formatTime(hour, minute)}
          </FittedText>
        </View>
        <IconButton
          isFilled
          icon={Plus}
          label={t('reminders.minuteLater')}
          disabled={minute === 59}
          onPress={() => setMinute(minute + 1)}
        />
      </XStack>
      <TimePartGrid
        label={t('reminders.hour')}
        count={24}
        step={1}
        value={hour}
        onSelect={setHour}
      />
      <TimePartGrid
        label={t('reminders.minute')}
        count={12}
        step={5}
        value={minute}
        onSelect={setMinute}
      />
      <SheetButton
        label={t('common.save')}
        action={() => updateSettings({ reminderHour: hour, reminderMinute: minute })}
      />
    </Sheet>
  );
}
