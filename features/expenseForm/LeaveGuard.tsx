import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { ExpenseFormController } from '@/features/expenseForm/useExpenseForm';
import { useTranslation } from '@/hooks/useTranslation';

/** Asks before the screen closes with unsaved edits. */
export function LeaveGuard({ form }: { form: ExpenseFormController }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.methods.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (form.isClosing()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('form.discardTitle')}
      description={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
