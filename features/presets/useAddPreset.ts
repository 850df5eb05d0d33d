import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { Preset } from '@/data/presetCatalog';
import { getPresetName } from '@/features/presets/presetList';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { createDefaultExpense } from '@/lib/defaultExpense';

/** Returns a handler that stores a preset as an expense and opens it for editing. */
export function useAddPreset() {
  const { language } = useTranslation();
  const navigation = useNavigation();
  const runWrite = useWrite();

  return useSingleFlight(async (preset: Preset) => {
    const expense = {
      ...createDefaultExpense(randomUUID(), new Date()),
      name: getPresetName(preset, language),
      categoryId: preset.categoryId,
      currency: preset.currency,
      intervalMonths: preset.intervalMonths,
      presetKey: preset.key,
    };
    if (await runWrite((actions) => actions.saveRecords({ expenses: [expense] }))) {
      navigation.navigate('EditExpense', { expenseId: expense.id, isNewPreset: true });
    }
  });
}
