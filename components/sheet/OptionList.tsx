import { View } from '@tamagui/core';
import { type Option, OptionRow } from '@/components/form/OptionRow';
import { type SheetAction, useSheetAction } from '@/components/sheet/useSheetAction';

export interface OptionListProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: SheetAction<[Value]>;
}

/** A single choice that closes the enclosing sheet. */
export function OptionList<Value>({
  title,
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const selectValue = useSheetAction(onSelect);
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          role="radio"
          option={option}
          isChecked={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </View>
  );
}
