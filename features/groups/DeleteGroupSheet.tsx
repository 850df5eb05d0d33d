import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { OTHER_CATEGORY_ID } from '@/data/categories';
import { type LabeledGroup, useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import type { GroupType } from '@/navigation/routes';
import { useExpenses } from '@/store/householdContext';
import { removeGroupFromFilters } from '@/store/viewStore';

interface DeleteGroupSheetProps {
  groupType: GroupType;
  group: LabeledGroup;
  onClose: () => void;
}

export function DeleteGroupSheet({ groupType, group, onClose }: DeleteGroupSheetProps) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const fallback = useGroups().getCategory(OTHER_CATEGORY_ID).label;
  const isCategory = groupType === 'categories';
  const count = useExpenses().filter(
    (expense) => (isCategory ? expense.categoryId : expense.paymentMethodId) === group.id
  ).length;

  const deleteGroup = () =>
    runWrite(async (actions) => {
      if (isCategory) await actions.deleteCategory(group.id);
      else await actions.deletePaymentMethod(group.id);
      removeGroupFromFilters(group.id);
    });

  return (
    <ConfirmSheet
      title={t('common.deleteNamed', { name: group.label })}
      description={
        count === 0
          ? t('groups.unused')
          : t(`groups.${groupType}.deleteEffect`, { count, fallback })
      }
      confirmLabel={t('common.delete')}
      onConfirm={deleteGroup}
      onClose={onClose}
    />
  );
}
