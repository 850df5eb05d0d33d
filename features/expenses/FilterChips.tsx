import { View } from '@tamagui/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { PillButton } from '@/components/button/PillButton';
import { OptionRow } from '@/components/form/OptionRow';
import { ChipBar } from '@/components/layout/ChipBar';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetCloseButton } from '@/components/sheet/SheetButton';
import { type FilterChoice, useFilterGroups } from '@/features/expenses/useFilterGroups';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import { joinLabels } from '@/lib/text';
import { updateFilters, useViewStore } from '@/store/viewStore';

function FilterMenuChip({ label, choices }: { label: string; choices: FilterChoice[] }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <PillButton label={label} trailingIcon={ChevronDown} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <View>
            {choices.map((choice) => (
              <OptionRow
                key={String(choice.value)}
                role="checkbox"
                option={choice}
                isChecked={choice.isSelected}
                onPress={choice.toggle}
              />
            ))}
          </View>
          <SheetCloseButton label={t('common.done')} />
        </Sheet>
      )}
    </>
  );
}

function ActiveFilterChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <PillButton
      tone="primary"
      label={label}
      aria-label={joinLabels(label, t('expenses.removeFilter'))}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

export const FilterChips = memo(function FilterChips() {
  const { formatDate } = useDateFormat();
  const month = useViewStore(({ filters }) => filters.month);
  const groups = useFilterGroups();
  const selectedChoices = groups
    .flatMap(({ choices }) => choices)
    .filter(({ isSelected }) => isSelected);

  return (
    <ChipBar>
      {selectedChoices.map(({ value, label, toggle }) => (
        <ActiveFilterChip key={String(value)} label={label} onRemove={toggle} />
      ))}
      {month !== null && (
        <ActiveFilterChip
          label={formatDate(month, 'shortMonthYear')}
          onRemove={() => updateFilters({ month: null })}
        />
      )}
      {groups.map((group) => (
        <FilterMenuChip key={group.label} {...group} />
      ))}
    </ChipBar>
  );
});
