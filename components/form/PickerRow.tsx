import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import { Touchable } from '@/components/button/Touchable';
import { FieldError } from '@/components/form/FieldError';
import { Row } from '@/components/list/Row';
import { RowValue } from '@/components/list/RowValue';
import { joinLabels } from '@/lib/text';

interface PickerRowProps {
  icon?: LucideIcon;
  label: string;
  value: string;
  color?: string;
  error?: string;
  onPress: () => void;
}

/** A form row that shows its value in a pill and opens a picker. */
export function PickerRow({ icon, label, value, color, error, onPress }: PickerRowProps) {
  return (
    <View>
      <Touchable label={joinLabels(label, value)} onPress={onPress}>
        <Row icon={icon} label={label}>
          <View
            flexShrink={1}
            backgroundColor="raised"
            borderRadius={18}
            paddingHorizontal={14}
            paddingVertical={8}
          >
            <RowValue value={value} color={color} />
          </View>
        </Row>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}
