import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { OptionList, type OptionListProps } from '@/components/sheet/OptionList';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';

interface OptionSheetProps<Value> extends SheetProps, OptionListProps<Value> {
  /** Rendered below the options. */
  children?: ReactNode;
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
