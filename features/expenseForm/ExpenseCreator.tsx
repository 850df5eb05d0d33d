import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { PillButton } from '@/components/button/PillButton';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { StackHeader } from '@/components/layout/StackHeader';
import { ExpenseForm } from '@/features/expenseForm/ExpenseForm';
import { LeaveGuard } from '@/features/expenseForm/LeaveGuard';
import { useExpenseForm } from '@/features/expenseForm/useExpenseForm';
import { PresetPicker } from '@/features/presets/PresetPicker';
import { useTranslation } from '@/hooks/useTranslation';
import { createDefaultExpense } from '@/lib/defaultExpense';
import type { AddExpenseMode } from '@/navigation/routes';
import { useHousehold } from '@/store/householdContext';
import { CARD_GAP, GUTTER } from '@/theme/metrics';

const MODES: AddExpenseMode[] = ['presets', 'manual'];

function useHasAddedExpense(): boolean {
  const expenseCount = useHousehold(({ expenses }) => expenses.length);
  const [initialCount] = useState(expenseCount);
  return expenseCount > initialCount;
}

export function ExpenseCreator({ initialMode }: { initialMode: AddExpenseMode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mode, setMode] = useState(initialMode);
  const [newExpense] = useState(() => createDefaultExpense(randomUUID(), new Date()));
  // Owned here, so that the input survives a switch to the presets and back.
  const form = useExpenseForm(newExpense);
  const showsDone = useHasAddedExpense() && mode === 'presets';

  function addManually(name: string) {
    form.methods.setValue('name', name, { shouldDirty: true });
    setMode('manual');
  }

  return (
    <>
      <StackHeader
        title={t('form.addTitle')}
        dismissLabel={showsDone ? undefined : t('common.cancel')}
      >
        {mode === 'manual' && (
          <PillButton tone="primary" label={t('common.save')} onPress={form.submitForm} />
        )}
        {showsDone && (
          <PillButton
            tone="primary"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        )}
      </StackHeader>
      <View paddingHorizontal={GUTTER} paddingBottom={CARD_GAP}>
        <SegmentedControl
          label={t('form.addTitle')}
          segments={MODES.map((value) => ({ value, label: t(`form.mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      {mode === 'presets' ? (
        <PresetPicker onAddManually={addManually} />
      ) : (
        <ExpenseForm form={form} />
      )}
      <LeaveGuard form={form} />
    </>
  );
}
