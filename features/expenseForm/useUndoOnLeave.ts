import { useEffect, useEffectEvent } from 'react';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { useHouseholdStore } from '@/store/householdContext';

/** Offers Undo when the screen closes while the new expense still has no amount. */
export function useUndoOnLeave(expenseId: string, isEnabled: boolean): void {
  const { t } = useTranslation();
  const store = useHouseholdStore();
  const runWrite = useWrite();
  const showToast = useToast();

  const findDraft = () =>
    store
      .getState()
      .expenses.find(({ id, amount }) => id === expenseId && amount === null);

  function deleteDraft() {
    if (findDraft()) runWrite((actions) => actions.deleteExpense(expenseId));
  }

  const offerUndo = useEffectEvent(() => {
    const draft = findDraft();
    if (!isEnabled || !draft) return;
    showToast(t('form.addedWithoutAmount', { name: draft.name }), {
      type: 'info',
      action: { label: t('common.undo'), onClick: deleteDraft },
    });
  });

  useEffect(() => () => offerUndo(), []);
}
