import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PillButton } from '@/components/button/PillButton';
import type { ImportPlan } from '@/features/csv/importPlan';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';

export function ImportButton({ plan }: { plan: ImportPlan | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const showToast = useToast();
  const [isWriting, setIsWriting] = useState(false);
  const count = plan?.records.expenses.length ?? 0;

  const importRecords = useSingleFlight(async () => {
    if (!plan) return;
    setIsWriting(true);
    await runWrite(async (actions) => {
      await actions.saveRecords(plan.records);
      showToast(t('csv.imported', { count }));
      navigation.goBack();
    });
    setIsWriting(false);
  });

  return (
    <PillButton
      tone="primary"
      label={t(isWriting ? 'csv.importing' : 'csv.confirm')}
      disabled={count === 0 || isWriting}
      onPress={importRecords}
    />
  );
}
