import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { LinkRow } from '@/components/list/LinkRow';
import { RowGroup } from '@/components/list/RowGroup';
import { PauseSheet } from '@/features/expenseDetail/PauseSheet';
import { StopSheet } from '@/features/expenseDetail/StopSheet';
import { DeleteExpenseSheet } from '@/features/expenses/DeleteExpenseSheet';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateExpense } from '@/hooks/useWrite';
import { canStopExpense, findUnfinishedPause, resumeExpense } from '@/lib/lifecycle';
import type { Expense } from '@/lib/model';

export function DetailActions({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const today = useToday();
  const updateExpense = useUpdateExpense(expense.id);
  const [openSheet, setOpenSheet] = useState<'pause' | 'stop' | 'delete' | null>(null);
  const sheetProps = { expense, onClose: () => setOpenSheet(null) };
  const isRunning = canStopExpense(expense, today);
  const isPaused = findUnfinishedPause(expense, today) !== undefined;

  return (
    <>
      <RowGroup>
        {isRunning && isPaused && (
          <LinkRow
            icon={Play}
            tint="accentText"
            label={t('detail.resume')}
            onPress={() => updateExpense((stored) => resumeExpense(stored, today))}
          />
        )}
        {isRunning && !isPaused && (
          <LinkRow
            icon={Pause}
            label={t('detail.pause')}
            onPress={() => setOpenSheet('pause')}
          />
        )}
        {isRunning && (
          <LinkRow
            icon={CircleStop}
            label={t('expense.stop')}
            onPress={() => setOpenSheet('stop')}
          />
        )}
        <LinkRow
          icon={Trash}
          tint="danger"
          label={t('common.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'pause' && <PauseSheet {...sheetProps} />}
      {openSheet === 'stop' && <StopSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteExpenseSheet {...sheetProps} />}
    </>
  );
}
