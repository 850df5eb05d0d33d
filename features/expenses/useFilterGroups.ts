import type { Option } from '@/components/form/OptionRow';
import { toGroupOption, useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';
import { EXPENSE_KINDS } from '@/lib/model';
import { useHousehold } from '@/store/householdContext';
import { updateFilters, useViewStore } from '@/store/viewStore';

export interface FilterChoice extends Option<string | null> {
  isSelected: boolean;
  toggle: () => void;
}

function createChoices<Value extends string | null>(
  options: Option<Value>[],
  selectedValues: Value[],
  onChange: (values: Value[]) => void
): FilterChoice[] {
  return options.map((option) => {
    const isSelected = selectedValues.includes(option.value);
    const otherValues = selectedValues.filter((value) => value !== option.value);
    const toggle = () =>
      onChange(isSelected ? otherValues : [...otherValues, option.value]);
    return { ...option, isSelected, toggle };
  });
}

export function useFilterGroups() {
  const { t } = useTranslation();
  const { listGroups, getPaymentMethod } = useGroups();
  const kinds = useViewStore(({ filters }) => filters.kinds);
  const categoryIds = useViewStore(({ filters }) => filters.categoryIds);
  const methodIds = useViewStore(({ filters }) => filters.paymentMethodIds);
  const hasExpenseWithoutMethod = useHousehold(({ expenses }) =>
    expenses.some(({ paymentMethodId }) => paymentMethodId === null)
  );

  const kindOptions = EXPENSE_KINDS.map((value) => ({
    value,
    label: t(`expense.kind.${value}`),
  }));
  const methodOptions: Option<string | null>[] =
    listGroups('paymentMethods').map(toGroupOption);
  if (hasExpenseWithoutMethod || methodIds.includes(null)) {
    methodOptions.push({ value: null, ...getPaymentMethod(null) });
  }

  return [
    {
      label: t('fields.kind'),
      choices: createChoices(kindOptions, kinds, (values) =>
        updateFilters({ kinds: values })
      ),
    },
    {
      label: t('fields.category'),
      choices: createChoices(
        listGroups('categories').map(toGroupOption),
        categoryIds,
        (values) => updateFilters({ categoryIds: values })
      ),
    },
    {
      label: t('fields.paymentMethod'),
      choices: createChoices(methodOptions, methodIds, (values) =>
        updateFilters({ paymentMethodIds: values })
      ),
    },
  ];
}
