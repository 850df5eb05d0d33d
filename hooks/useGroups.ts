import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_METHOD_COLOR } from '@/data/groupColors';
import { getCategoryLabel } from '@/lib/groups';
import type { Category } from '@/lib/model';
import { useHousehold } from '@/store/householdContext';

export interface LabeledGroup extends Category {
  label: string;
}

type GroupLabel = Pick<LabeledGroup, 'label' | 'color'>;

/** Returns the categories and payment methods with their display labels. */
export function useGroups() {
  const { t } = useTranslation();
  const storedCategories = useHousehold(({ categories }) => categories);
  const storedMethods = useHousehold(({ paymentMethods }) => paymentMethods);

  return useMemo(() => {
    const categories = storedCategories.map((category) => ({
      ...category,
      label: getCategoryLabel(category, t),
    }));
    const paymentMethods = storedMethods.map((method) => ({
      ...method,
      builtIn: false,
      label: method.name,
    }));
    const noGroup: GroupLabel = { label: t('common.none'), color: NO_METHOD_COLOR };

    return {
      categories,
      paymentMethods,
      getCategory: (categoryId: string): GroupLabel =>
        categories.find(({ id }) => id === categoryId) ?? noGroup,
      getPaymentMethod: (methodId: string | null): GroupLabel =>
        paymentMethods.find(({ id }) => id === methodId) ?? noGroup,
    };
  }, [storedCategories, storedMethods, t]);
}

export function toGroupOption({ id, label, color }: LabeledGroup) {
  return { value: id, label, color };
}
