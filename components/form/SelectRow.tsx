import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Option } from '@/components/form/OptionRow';
import { PickerRow } from '@/components/form/PickerRow';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

interface SelectRowProps<Value> {
  icon?: LucideIcon;
  label: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  /** Rendered in the sheet, below the options. */
  children?: ReactNode;
}

/** A form row that picks one of `options` in a sheet. */
export function SelectRow<Value extends string | number | null>({
  icon,
  label,
  ...sheetProps
}: SelectRowProps<Value>) {
  const sheet = useDisclosure();
  const selected = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <PickerRow
        icon={icon}
        label={label}
        value={selected?.label ?? ''}
        color={selected?.color}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet {...sheetProps} title={label} onClose={sheet.close} />
      )}
    </>
  );
}
