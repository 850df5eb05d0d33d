import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { type Option, OptionRow } from '@/components/form/OptionRow';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { type SheetAction, useSheetAction } from '@/components/sheet/useSheetAction';

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value;
  onSelect: SheetAction<[Value]>;
  /** Rendered below the options. */
  children?: ReactNode;
}

function OptionList<Value>({ title, options, value, onSelect }: OptionSheetProps<Value>) {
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

export function OptionSheet<Value extends string | number | null>(
  props: OptionSheetProps<Value>
) {
  return (
    <Sheet {...props}>
      <View>
        <OptionList {...props} />
        {props.children}
      </View>
    </Sheet>
  );
}
