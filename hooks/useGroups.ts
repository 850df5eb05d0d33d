import { UNGROUPED_COLOR } from '@/data/groupColors';
import { useTranslation } from '@/hooks/useTranslation';
import { getGroupLabel } from '@/lib/groups';
import type { Category, ExpenseGroup } from '@/lib/model';
import type { GroupType } from '@/navigation/routes';
import { useHousehold } from '@/store/householdContext';

export interface LabeledGroup extends Category {
  label: string;
}

/** Gives access to the categories and payment methods with their display labels. */
export function useGroups() {
  const { t } = useTranslation();
  const categories = useHousehold((household) => household.categories);
  const paymentMethods = useHousehold((household) => household.paymentMethods);
  const groupsByType = { categories, paymentMethods };

  function addLabel(group: ExpenseGroup): LabeledGroup {
    return { builtIn: false, ...group, label: getGroupLabel(group, t) };
  }

  function getGroup(groups: ExpenseGroup[], groupId: string | null) {
    const group = groups.find(({ id }) => id === groupId);
    return group ? addLabel(group) : { label: t('common.none'), color: UNGROUPED_COLOR };
  }

  return {
    listGroups: (groupType: GroupType) => groupsByType[groupType].map(addLabel),
    getCategory: (categoryId: string) => getGroup(categories, categoryId),
    getPaymentMethod: (methodId: string | null) => getGroup(paymentMethods, methodId),
  };
}

/** Cheaper than `useGroups` where no label is needed. */
export function useCategoryColors() {
  const categories = useHousehold((household) => household.categories);
  return (categoryId: string) =>
    categories.find(({ id }) => id === categoryId)?.color ?? UNGROUPED_COLOR;
}

export function toGroupOption({ id, label, color }: LabeledGroup) {
  return { value: id, label, color };
}
